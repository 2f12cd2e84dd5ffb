{% extends "imports/layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}
{% set step_number = 1 %}

{% block step %}
  <div class="columns">
    <form class="card stack" method="post" enctype="multipart/form-data">
      {{ forms.csrf_input() }}
      <div class="file-picker">
        {{ ui.icon("upload") }}
        <label for="file">{{ _("Student list (XLSX or CSV)") }}</label>
        <p class="caption">
          {{ _("Up to %(size)s MB and %(count)s rows", size=max_file_megabytes, count=max_row_count|number) }}
        </p>
        <input id="file" name="file" type="file" accept=".xlsx,.xls,.csv,.tsv,.txt"
               data-max-bytes="{{ max_file_bytes }}"
               data-size-error="{{ gettext(size_error.problem.value, **size_error.values) }}"
               {%- if error %} aria-invalid="true" aria-describedby="file-error"{% endif %}>
      </div>
      {% if error %}
        <div id="file-error">
          {% call ui.banner("danger") %}{{ gettext(error.problem.value, **error.values) }}{% endcall %}
        </div>
      {% endif %}
      <div class="row spread">
        <p class="caption">{{ _("Nothing is saved until you have reviewed the changes.") }}</p>
        <button class="button primary">{{ _("Upload") }}</button>
      </div>
    </form>

    <section class="card stack">
      <h2>{{ _("Your own list works") }}</h2>
      <ul class="tips muted">
        <li>{{ _("It needs a column of student names. Classes, guardian numbers and status are optional.") }}</li>
        <li>{{ _("A student with the same name and guardian number is updated, not added again.") }}</li>
        <li>{{ _("Students who are not in the file stay. The status 휴원 or 퇴원 deactivates a student.") }}</li>
      </ul>
      <a class="button tinted" href="/admin/import/template" download>
        {{ ui.icon("download") }}{{ _("Download a blank template") }}
      </a>
    </section>
  </div>
{% endblock %}
