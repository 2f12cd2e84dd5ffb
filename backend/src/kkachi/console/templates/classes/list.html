{% extends "layout.html" %}
{% import "macros/roster.html" as roster with context %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ _("Classes") }}{% endblock %}

{% block content %}
  {% set add_link %}
    <a class="button primary" href="/admin/classes/new">{{ ui.icon("plus") }}{{ _("Add class") }}</a>
  {% endset %}
  {% call ui.page_header(_("Classes"), _("The timetables decide who appears under “Class today” in the app.")) %}
    {{ add_link if classes }}
  {% endcall %}
  <div class="card flush">
    {% if classes %}
      <table class="table stacked">
        <thead><tr><th>{{ _("Class") }}</th><th>{{ _("Weekly timetable") }}</th><th>{{ _("Students") }}</th></tr></thead>
        <tbody>
          {% for academy_class in classes %}
            <tr>
              <td><a class="row-link" href="/admin/classes/{{ academy_class.id }}">{{ academy_class.name }}</a></td>
              <td>{{ roster.timetable(academy_class, academy) }}</td>
              <td class="muted nowrap">{{ roster.student_count(student_counts.get(academy_class.id, 0)) }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    {% else %}
      {% call ui.empty_state("book", _("No classes yet"), _("Add a class with its weekly times. Importing a roster also creates the classes that it names.")) %}
        {{ add_link }}
      {% endcall %}
    {% endif %}
  </div>
{% endblock %}
