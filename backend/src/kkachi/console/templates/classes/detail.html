{% extends "layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/roster.html" as roster with context %}
{% import "macros/ui.html" as ui %}

{% set class_path = "/admin/classes/%s" % academy_class.id %}
{% set visible_session_count = 8 %}

{% macro session_list(items) %}
  <ul class="list">
    {% for session, is_held in items %}
      {% set session_path = "%s/sessions/%s" % (class_path, session.id) %}
      <li>
        <div class="list-body row">
          <span class="{{ 'not-held' if not is_held }}">{{ session.date|short_date }} {{ session.start_time|clock_time }}</span>
          {% if session.is_makeup %}{{ ui.pill(_("Make-up"), "info") }}{% endif %}
          {% if session.is_cancelled %}
            {{ ui.pill(_("Cancelled"), "neutral", "minus") }}
          {% elif not is_held %}
            {{ ui.pill(_("Closed"), "neutral", "minus") }}
          {% elif session.is_makeup and is_outside_window(academy, session.date.weekday(), session.start_time) %}
            {{ ui.pill(_("Outside sending window"), "warning", "alert") }}
          {% endif %}
        </div>
        {% if session.is_cancelled %}
          {{ forms.post_button(session_path ~ "/restore", _("Restore"), "quiet") }}
        {% elif is_held %}
          {{ forms.post_button(session_path ~ "/cancel", _("Cancel session"), "quiet") }}
        {% endif %}
      </li>
    {% endfor %}
  </ul>
{% endmacro %}

{% block title %}{{ academy_class.name }}{% endblock %}

{% block content %}
  {% call ui.page_header(academy_class.name, back_path="/admin/classes", back_label=_("Classes")) %}
    <a class="button" href="/admin/register?class_id={{ academy_class.id }}">{{ ui.icon("table") }}{{ _("Attendance register") }}</a>
    <a class="button primary" href="{{ class_path }}/edit">{{ _("Edit class") }}</a>
  {% endcall %}
  {{ roster.timetable(academy_class, academy) }}
  <div class="columns even">
    <section class="card flush">
      <div class="card-header">
        <h2>{{ roster.student_count(page.total_count) }}</h2>
        <a class="button tinted" href="{{ class_path }}/students">{{ ui.icon("plus") }}{{ _("Add students") }}</a>
      </div>
      {% if page.students %}
        <ul class="list">
          {% for student in page.students %}
            <li>
              <a class="list-link" href="/admin/students/{{ student.id }}">
                <span><strong>{{ student.name }}</strong><br><span class="caption">{{ roster.guardian_list(student) }}</span></span>
              </a>
              {{ forms.confirm_button("%s/students/%s/remove" % (class_path, student.id), _("Remove from class"),
                                      _("Remove %(name)s from this class?", name=student.name),
                                      _("A change applies from today. Past days stay as they were."), "quiet") }}
            </li>
          {% endfor %}
        </ul>
        {{ roster.pagination(page) }}
      {% else %}
        {{ ui.empty_state("students", _("Nobody in this class yet"), _("Add students, and staff can mark them on this class’s days.")) }}
      {% endif %}
    </section>
    <section class="card flush">
      <div class="card-header">
        <h2>{{ _("Upcoming sessions") }}</h2>
        <a class="button tinted" href="{{ class_path }}/makeup">{{ ui.icon("plus") }}{{ _("Add make-up") }}</a>
      </div>
      {% if sessions %}
        {{ session_list(sessions[:visible_session_count]) }}
        {% if sessions|length > visible_session_count %}
          <details class="disclosure">
            <summary>{{ _("Show %(count)s more", count=sessions|length - visible_session_count) }}</summary>
            {{ session_list(sessions[visible_session_count:]) }}
          </details>
        {% endif %}
      {% else %}
        {% call ui.empty_state("calendar", _("No sessions ahead"), _("Set the weekly timetable, and the sessions appear here.")) %}
          <a class="button" href="{{ class_path }}/edit">{{ _("Set the timetable") }}</a>
        {% endcall %}
      {% endif %}
    </section>
  </div>
{% endblock %}
