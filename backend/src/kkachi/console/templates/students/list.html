{% extends "layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/roster.html" as roster with context %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ _("Students") }}{% endblock %}

{% block content %}
  {% set actions %}
    <a class="button" href="/admin/import">{{ ui.icon("upload") }}{{ _("Import roster") }}</a>
    <a class="button primary" href="/admin/students/new">{{ ui.icon("plus") }}{{ _("Add student") }}</a>
  {% endset %}
  {% if has_students %}
    {% call ui.page_header(_("Students"), roster.student_count(page.total_count)) %}{{ actions }}{% endcall %}
    <form class="toolbar" role="search">
      {{ roster.search_input(search_text) }}
      {{ roster.class_filter(classes, filter_class) }}
      <select class="input" name="status" aria-label="{{ _('Status') }}">
        {{ forms.select_options([("active", _("Active")), ("no_guardian", _("No guardian number")), ("inactive", _("Inactive"))], status) }}
      </select>
      <button class="button tinted">{{ ui.icon("search") }}{{ _("Search") }}</button>
    </form>
  {% else %}
    {{ ui.page_header(_("Students")) }}
  {% endif %}
  <div class="card flush">
    {% if page.students %}
      <table class="table stacked">
        <thead><tr><th>{{ _("Name") }}</th><th>{{ _("Classes") }}</th><th>{{ _("Guardians") }}</th></tr></thead>
        <tbody>
          {% for student in page.students %}
            <tr>
              <td><a class="row-link" href="/admin/students/{{ student.id }}">{{ student.name }}</a></td>
              <td>
                {% for name in class_names[student.id] %}
                  {{ ui.pill(name, "brand") }}
                {% else %}
                  <span class="caption">{{ _("No class") if student.active else _("Inactive") }}</span>
                {% endfor %}
              </td>
              <td class="muted">{{ roster.guardian_list(student) }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
      {{ roster.pagination(page) }}
    {% elif has_students %}
      {% call ui.empty_state("search", _("No students match"), _("Check the spelling, or try another class or status.")) %}
        <a class="button" href="/admin/students">{{ _("Clear the search") }}</a>
      {% endcall %}
    {% else %}
      {% call ui.empty_state("students", _("No students yet"), _("Import the spreadsheet that you already keep, or add students one at a time.")) %}
        {{ actions }}
      {% endcall %}
    {% endif %}
  </div>
{% endblock %}
