{# The text of an `InvalidValueError`. #}
{% macro describe_error(error) -%}
  {% set values = error.parameters %}
  {% if error.code == "required" %}
    {{- _("Fill this in.") -}}
  {% elif error.code == "invalid" %}
    {{- _("Check this value.") -}}
  {% elif error.code == "too_short" %}
    {{- _("Use at least %(limit)s characters.", **values) -}}
  {% elif error.code == "too_long" %}
    {{- _("Use at most %(limit)s characters.", **values) -}}
  {% elif error.code == "unsupported_characters" %}
    {{- _("A text message cannot carry %(characters)s. Remove or replace it.", **values) -}}
  {% elif error.code == "invalid_phone" %}
    {{- _("Enter a mobile number that starts with 010.") -}}
  {% elif error.code == "duplicate_phone" %}
    {{- _("Another guardian of this student has this number.") -}}
  {% elif error.code == "invalid_time" %}
    {{- _("Use 24-hour times, such as 15:30.") -}}
  {% elif error.code == "invalid_username" %}
    {{- _("Use 2 to 40 letters, digits or . _ @ - with no spaces.") -}}
  {% elif error.code == "username_taken" %}
    {{- _("This username is taken. Choose another.") -}}
  {% elif error.code == "last_admin" %}
    {{- _("This is the only active administrator. Make someone else an administrator first.") -}}
  {% elif error.code == "end_before_start" %}
    {{- _("The end must come after the start.") -}}
  {% elif error.code == "duplicate_student" %}
    {{- _("A student with this name and guardian number is already registered.") }}
    <a href="/admin/students/{{ values.student_id }}">{{ _("Open that student") }}</a>
  {% elif error.code == "class_name_taken" %}
    {{- _("Another class has this name.") -}}
  {% elif error.code == "duplicate_session" %}
    {{- _("The class already meets at this time.") -}}
  {% elif error.code == "overlapping_closure" %}
    {{- _("The academy is already closed on some of these days.") -}}
  {% elif error.code == "past_date" %}
    {{- _("Choose today or a later date.") -}}
  {% elif error.code == "stale_version" %}
    {{- _("Someone changed this while you were editing. Check it and save again.") -}}
  {% endif %}
{%- endmacro %}
