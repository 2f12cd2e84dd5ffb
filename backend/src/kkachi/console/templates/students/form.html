{% extends "layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}

{% set heading = student.name if student else _("Add student") %}

{% macro guardian_row(index) %}
  {% set prefix = "guardians." ~ index ~ "." %}
  <div class="guardian-row">
    {{ forms.text_field(form, prefix ~ "name", _("Guardian %(number)s", number=index + 1), list="guardian-names",
                        placeholder=_("Name or relation")) }}
    {{ forms.text_field(form, prefix ~ "phone", _("Mobile number %(number)s", number=index + 1), type="tel",
                        placeholder="010-0000-0000") }}
    {% if prefix ~ "id" in form.values %}
      {% for name in [prefix ~ "id", prefix ~ "previous_phone"] %}
        <input type="hidden" name="{{ name }}" value="{{ form.values.get(name, '') }}">
      {% endfor %}
      {{ forms.choice(form, prefix ~ "remove", _("Remove")) }}
    {% endif %}
  </div>
{% endmacro %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
  {% call ui.page_header(heading, back_path="/admin/students", back_label=_("Students")) %}
    {% if student %}
      <a class="button" href="/admin/register?{{ {'q': student.name}|urlencode }}">{{ ui.icon("table") }}{{ _("Attendance register") }}</a>
    {% endif %}
  {% endcall %}
  <div class="columns">
    {% call forms.edit_form() %}
      {{ forms.text_field(form, "name", _("Student name"), hint=_("Texts use it in place of [Student].")) }}

      <section class="section stack">
        <div>
          <h2>{{ _("Guardians") }}</h2>
          <p class="caption">{{ _("Each guardian gets this student’s texts. A text already scheduled to a number that you change or remove is not sent.") }}</p>
        </div>
        {# Rows after the last one in use are collapsed. #}
        {% set visible = namespace(count=2) %}
        {% for index in range(guardian_row_count) %}
          {% if form.values.get("guardians.%d.name" % index) or form.values.get("guardians.%d.phone" % index) %}
            {% set visible.count = [visible.count, index + 1]|max %}
          {% endif %}
        {% endfor %}
        {% for index in range(visible.count) %}{{ guardian_row(index) }}{% endfor %}
        {% if visible.count < guardian_row_count %}
          <details class="disclosure">
            <summary>{{ ui.icon("plus") }}{{ _("More guardians") }}</summary>
            <div class="stack">
              {% for index in range(visible.count, guardian_row_count) %}{{ guardian_row(index) }}{% endfor %}
            </div>
          </details>
        {% endif %}
        <datalist id="guardian-names">
          {% for name in [_("Mother"), _("Father"), _("Grandmother"), _("Grandfather")] %}<option value="{{ name }}">{% endfor %}
        </datalist>
      </section>

      {% if not student or student.active %}
        <section class="section stack">
          <h2>{{ _("Classes") }}</h2>
          {% for class_id in form.values.getlist("previous_class_ids") %}
            <input type="hidden" name="previous_class_ids" value="{{ class_id }}">
          {% endfor %}
          {% if classes %}
            <div class="choice-grid" role="group" aria-label="{{ _('Classes') }}">
              {% for academy_class in classes %}
                {{ forms.choice(form, "class_ids", academy_class.name, academy_class.id) }}
              {% endfor %}
            </div>
          {% else %}
            <p class="muted">{{ _("There are no classes yet. You can put the student in one later.") }}</p>
          {% endif %}
        </section>
      {% endif %}

      <div class="row sticky-actions">
        <button class="button primary">{{ _("Save") }}</button>
        {% if not student %}<button class="button" name="add_another">{{ _("Save and add another") }}</button>{% endif %}
      </div>
    {% endcall %}

    {% if student %}
      <section class="card stack">
        <div class="row spread">
          <h2>{{ _("Status") }}</h2>
          {{ ui.pill(_("Active"), "success", "check") if student.active else ui.pill(_("Inactive"), "neutral", "minus") }}
        </div>
        <p class="muted">{{ _("An inactive student does not appear in the app, and their guardians get no texts for them. Attendance and sent texts are kept.") }}</p>
        <div class="row">
          {% if student.active %}
            {{ forms.confirm_button("/admin/students/%s/deactivate" % student.id, _("Deactivate student"),
                                    _("Deactivate %(name)s?", name=student.name),
                                    _("They leave their classes today, and texts scheduled for them are not sent. You can reactivate them later.")) }}
          {% else %}
            {{ forms.post_button("/admin/students/%s/reactivate" % student.id, _("Reactivate student"), "tinted") }}
          {% endif %}
        </div>
      </section>
    {% endif %}
  </div>
{% endblock %}
