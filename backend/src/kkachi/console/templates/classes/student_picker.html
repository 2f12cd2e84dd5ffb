{% extends "layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/roster.html" as roster with context %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ _("Add students") }}{% endblock %}

{% block content %}
  {{ ui.page_header(_("Add students"), _("They join the class from today."), "/admin/classes/%s" % academy_class.id, academy_class.name) }}
  <form class="toolbar" role="search">
    {{ roster.search_input(search_text) }}
    <button class="button tinted">{{ ui.icon("search") }}{{ _("Search") }}</button>
  </form>
  {% if form.errors %}{% call ui.banner("danger") %}{{ _("Select at least one student.") }}{% endcall %}{% endif %}
  {% if page.students %}
    <form method="post" data-unsaved-guard>
      {{ forms.csrf_input() }}
      <div class="card flush">
        <div class="choice-grid picker">
          {% for student in page.students %}
            {% set first_phone = student.guardians[:1]|map(attribute="phone")|map("phone")|list %}
            {{ forms.choice(form, "student_ids", student.name, student.id, hint=(first_phone + class_names[student.id])|join(" · ")) }}
          {% endfor %}
        </div>
        {{ roster.pagination(page) }}
      </div>
      <div class="row sticky-actions">
        <button class="button primary">{{ _("Add to the class") }}</button>
        <button class="button" name="add_another">{{ _("Add and find more") }}</button>
      </div>
    </form>
  {% else %}
    <div class="card flush">
      {% call ui.empty_state("search", _("No students to add"), _("Only active students who are not in this class yet are listed.")) %}
        <a class="button" href="/admin/students/new">{{ _("Add student") }}</a>
      {% endcall %}
    </div>
  {% endif %}
{% endblock %}
