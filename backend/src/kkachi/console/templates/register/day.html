{% extends "layout.html" %}
{% from "macros/attendance.html" import status_pill, status_styles %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ student.name }} · {{ day|short_date }}{% endblock %}

{% block content %}
  {{ ui.page_header(student.name, day|full_date, register_path, _("Attendance register")) }}
  <div class="row">
    {{ status_pill(summary.arrival_status, summary.arrival_time) }}
    {% if summary.has_left %}{{ status_pill("left", summary.leaving_time) }}{% endif %}
  </div>
  <div class="columns even">
    {% call forms.edit_form() %}
      <div>
        <h2>{{ _("Correct this day") }}</h2>
        <p class="caption">{{ _("A correction is logged under your name. It sends no text and records no arrival or leaving time.") }}</p>
      </div>
      <input type="hidden" name="version" value="{{ changes|length }}">
      {{ forms.field_error(form, "version") }}
      <fieldset class="field">
        <legend class="field-label">{{ _("Status") }}</legend>
        <div class="choice-grid">
          {% for status in ["arrived", "late", "absent", "notPresent"] %}
            {{ forms.choice(form, "arrival_status", status_styles[status].label, status, "radio") }}
          {% endfor %}
        </div>
        {{ forms.field_error(form, "arrival_status") }}
      </fieldset>
      {{ forms.choice(form, "has_left", status_styles.left.label, hint=_("Applies only to a student who arrived or was late.")) }}
      <div class="row"><button class="button primary">{{ _("Save") }}</button></div>
    {% endcall %}
    <section class="card flush">
      {% if changes %}
        <div class="card-header"><h2>{{ _("Change log") }}</h2></div>
        <ol class="list">
          {% for change, staff_name in changes %}
            {% set changed_at = change.changed_at.astimezone(zone) %}
            <li>
              <div class="list-body">
                {{ staff_name }}{{ " · " ~ _("Correction") if change.is_correction }}
                <p class="caption">{{ changed_at.date()|short_date }} {{ changed_at|clock_time }}</p>
              </div>
              {{ status_pill(change.status) }}
            </li>
          {% endfor %}
        </ol>
      {% else %}
        {{ ui.empty_state("clock", _("Nothing marked"), _("Nobody marked this student on this day.")) }}
      {% endif %}
    </section>
  </div>
{% endblock %}
