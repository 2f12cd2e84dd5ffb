{% extends "imports/layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "imports/macros.html" as parts %}
{% set step_number = 4 %}

{% block step %}
  {% set new_class_count = upload.summary.new_class_count %}
  {% if new_class_count %}
    {% set advice = ngettext(
      "Set the timetable of the %(num)s new class, so that its students appear under Class today.",
      "Set the timetables of the %(num)s new classes, so that their students appear under Class today.",
      new_class_count,
    ) %}
  {% else %}
    {% set advice = _("Staff see the changes in the app now.") %}
  {% endif %}
  {{ parts.summary_counts(upload.summary) }}
  <div class="card flush">
    {% call ui.empty_state("check", _("The roster is imported"), advice) %}
      {% if new_class_count %}<a class="button primary" href="/admin/classes">{{ _("Set timetables") }}</a>{% endif %}
      <a class="button {{ 'primary' if not new_class_count }}" href="/admin/students">{{ _("See the students") }}</a>
    {% endcall %}
  </div>
{% endblock %}
