{% extends "layout.html" %}
{% from "macros/attendance.html" import status_styles %}
{% import "macros/ui.html" as ui %}

{% macro attention_item(path, text) %}
  <li>
    <a class="list-link tone-warning" href="{{ path }}">
      {{ ui.icon("alert") }}<span class="list-body">{{ text }}</span>{{ ui.icon("chevron-right") }}
    </a>
  </li>
{% endmacro %}

{% block title %}{{ _("Overview") }}{% endblock %}

{% block content %}
  {{ ui.page_header(academy.name, attendance.date|full_date) }}
  {% if not progress.is_complete %}{% include "overview/setup.html" %}{% endif %}
  {% if progress.has_guardians or progress.has_timetable or no_guardian_count %}
    {% if attendance.sessions %}
      <div class="counts">
        {% for status, style in status_styles.items() %}
          {{ ui.count_box(status_counts[status], style.label, style.tone) }}
        {% endfor %}
      </div>
    {% endif %}
    <div class="columns">
      <section class="card flush">
        {% if attendance.sessions %}
          <div class="card-header"><h2>{{ _("Today’s classes") }}</h2></div>
          <ul class="list">
            {% for session in attendance.sessions %}
              {% set present_count = present_counts[session.class_id] %}
              {% set student_count = student_counts.get(session.class_id, 0) %}
              <li>
                <a class="list-link" href="/admin/register?class_id={{ session.class_id }}">
                  <span class="session-time">{{ session.start_time|clock_time }}</span>
                  <strong class="list-body">{{ session.class_name }}</strong>
                  <span class="caption nowrap">{{ _("%(present)s of %(total)s attended", present=present_count, total=student_count) }}</span>
                  <progress value="{{ present_count }}" max="{{ student_count or 1 }}" aria-hidden="true"></progress>
                </a>
              </li>
            {% endfor %}
          </ul>
        {% else %}
          {% call ui.empty_state("calendar", _("No classes today"), _("On class days, attendance from the app shows here.")) %}
            <a class="button" href="/admin/classes">{{ _("See the timetables") }}</a>
          {% endcall %}
        {% endif %}
      </section>
      <section class="card flush">
        <div class="card-header"><h2>{{ _("Needs attention") }}</h2></div>
        <ul class="list">
          {% if no_guardian_count %}
            {{ attention_item("/admin/students?status=no_guardian",
                              ngettext("%(num)s student has no guardian number", "%(num)s students have no guardian number", no_guardian_count)) }}
          {% endif %}
          {% if no_timetable_count %}
            {{ attention_item("/admin/classes",
                              ngettext("%(num)s class has no timetable", "%(num)s classes have no timetable", no_timetable_count)) }}
          {% endif %}
          {% if outside_window_count %}
            {{ attention_item("/admin/settings",
                              ngettext("%(num)s class meets outside the sending window", "%(num)s classes meet outside the sending window", outside_window_count)) }}
          {% endif %}
          {% if not (no_guardian_count or no_timetable_count or outside_window_count) %}
            <li class="muted">{{ ui.icon("check") }}{{ _("Nothing right now.") }}</li>
          {% endif %}
        </ul>
      </section>
    </div>
  {% endif %}
{% endblock %}
