{% extends "layout.html" %}
{% from "macros/attendance.html" import status_pill, status_styles %}
{% import "macros/roster.html" as roster with context %}
{% import "macros/ui.html" as ui %}

{% macro month_link(month, icon_name, label) %}
  {% set url = request.url.remove_query_params("page").include_query_params(month=month.strftime("%Y-%m")) %}
  <a class="button square" href="?{{ url.query }}" aria-label="{{ label }}">{{ ui.icon(icon_name) }}</a>
{% endmacro %}

{% macro day_cell(row, day, day_label) -%}
  {% set summary = row.summaries.get(day) %}
  {% set path = "/admin/register/%s/%s?%s" % (row.student.id, day, request.url.query) %}
  {% if summary %}
    {% set style = status_styles[summary.arrival_status] %}
    <a class="day-cell tone-{{ style.tone }}" href="{{ path }}" title="{{ row.student.name }}, {{ day_label }}: {{ style.label }}">
      {{ ui.icon(style.icon) }}<span class="visually-hidden">{{ style.label }}</span>
      {% if summary.arrival_time %}<span>{{ summary.arrival_time|clock_time }}</span>{% endif %}
      {% if summary.leaving_time %}
        <span><span class="visually-hidden">{{ status_styles.left.label }}</span>~{{ summary.leaving_time|clock_time }}</span>
      {% endif %}
    </a>
  {% elif day <= today %}
    <a class="day-cell" href="{{ path }}" aria-label="{{ row.student.name }}, {{ day_label }}"></a>
  {% endif %}
{%- endmacro %}

{% block title %}{{ _("Attendance register") }}{% endblock %}
{% block head %}<link rel="stylesheet" href="/admin/static/register.css">{% endblock %}
{% block content_class %}wide{% endblock %}

{% block content %}
  {% call ui.page_header(_("Attendance register"), _("Select a day to see who marked it, or to correct it.")) %}
    {% if rows %}
      <a class="button" href="/admin/register/download?{{ request.url.query }}">{{ ui.icon("download") }}{{ _("Download XLSX") }}</a>
    {% endif %}
  {% endcall %}
  <div class="row spread">
    <div class="month-picker">
      {{ month_link(previous_month, "chevron-left", _("Previous month")) }}
      <h2>{{ query.days[0]|month }}</h2>
      {{ month_link(next_month, "chevron-right", _("Next month")) }}
    </div>
    <form class="toolbar" role="search">
      <input type="hidden" name="month" value="{{ query.days[0].strftime('%Y-%m') }}">
      {{ roster.search_input(query.search_text) }}
      {{ roster.class_filter(classes, query.academy_class) }}
      <button class="button tinted">{{ ui.icon("search") }}{{ _("Search") }}</button>
    </form>
  </div>
  <div class="card flush">
    {% if rows %}
      {% set day_labels = query.days|map("short_date")|list %}
      <div class="table-scroll register-scroll" tabindex="0" role="region" aria-label="{{ query.days[0]|month }}">
        <table class="register">
          <thead>
            <tr>
              <th class="student-name" scope="col">{{ roster.student_count(page.total_count) }}</th>
              {% for label in [_("Attended"), _("Late"), _("Absent"), _("Not present")] %}
                <th class="total" scope="col">{{ label }}</th>
              {% endfor %}
              {% for day in query.days %}
                <th scope="col" class="{{ 'today' if day == today }}">
                  {{ day.day }} <small>{{ _("Closed") if day in closed_days else weekday_names[day.weekday()] }}</small>
                </th>
              {% endfor %}
            </tr>
          </thead>
          <tbody>
            {% for row in rows %}
              <tr>
                <th class="student-name" scope="row">
                  <a href="/admin/students/{{ row.student.id }}">{{ row.student.name }}</a>
                  <span class="caption">{{ row.class_names|join(", ") if row.student.active else _("Inactive") }}</span>
                </th>
                {% for total in row.totals.values() %}
                  <td class="total {{ 'zero' if not total }}">{{ total }}</td>
                {% endfor %}
                {% for day in query.days %}
                  <td class="{{ 'day-off' if day in closed_days or day.weekday() >= 5 }}">{{ day_cell(row, day, day_labels[loop.index0]) }}</td>
                {% endfor %}
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
      {{ roster.pagination(page) }}
    {% elif query.search_text or query.academy_class %}
      {% call ui.empty_state("search", _("No students match"), _("Check the spelling, or try another class or month.")) %}
        <a class="button" href="?month={{ query.days[0].strftime('%Y-%m') }}">{{ _("Clear the search") }}</a>
      {% endcall %}
    {% else %}
      {% call ui.empty_state("table", _("No students yet"), _("Add students, and the register fills in as staff mark attendance in the app.")) %}
        <a class="button primary" href="/admin/students">{{ _("Add students") }}</a>
      {% endcall %}
    {% endif %}
  </div>
  {% if rows %}
    <div class="row">
      {% for status in ["arrived", "late", "absent", "notPresent"] %}{{ status_pill(status) }}{% endfor %}
      <span class="caption">{{ _("The first time is arrival, and the one after ~ is leaving. “Attended” includes late days. “Not present” is a class day with no mark.") }}</span>
    </div>
  {% endif %}
{% endblock %}
