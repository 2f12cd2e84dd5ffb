{% extends "imports/layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}
{% set step_number = 2 %}

{% block step %}
  {% set unused_roles = [("student-phone", _("Student’s own number (not imported)")), ("ignore", _("Do not import"))] %}
  {% set used_roles = [
    ("student", _("Student’s name")),
    ("class", _("Student’s class")),
    ("mother-phone", _("Mother’s number")),
    ("father-phone", _("Father’s number")),
    ("guardian-phone", _("Guardian’s number")),
    ("extra-phone", _("Another guardian’s number")),
    ("guardian-name", _("Guardian’s name")),
    ("status", _("Enrolment status")),
  ] %}

  {% if error %}
    {% call ui.banner("danger") %}{{ gettext(error.problem.value, **error.values) }}{% endcall %}
  {% endif %}

  <details class="card source" {{ "open" if source_form.errors or not table.data_rows }}>
    <summary class="row spread">
      <span>
        {% if table.sheet.all_sheet_names|length > 1 %}
          {{ _("Only the sheet “%(name)s” is read.", name=table.sheet.name) }}
        {% endif %}
        {{ _("The header is in row %(number)s.", number=table.header.number) if table.header.cells else _("There is no header.") }}
        {{ ngettext("The file has %(num)s row of data.", "The file has %(num)s rows of data.", table.data_rows|length) }}
      </span>
      <span class="summary-action">{{ _("Change sheet or header") if table.sheet.all_sheet_names|length > 1 else _("Change header") }}</span>
    </summary>
    <form class="stack" method="post" action="{{ upload_path }}/source" novalidate>
      {{ forms.csrf_input() }}
      <div class="field-row">
        {% if not table.sheet.is_csv %}
          <div class="field">
            <label class="field-label" for="sheet_name">{{ _("Sheet") }}</label>
            <select class="input" id="sheet_name" name="sheet_name">
              {% for name in table.sheet.all_sheet_names %}
                {{ forms.select_options([(name, name)], source_form.values.get("sheet_name", "")) }}
              {% endfor %}
            </select>
          </div>
        {% endif %}
        {{ forms.text_field(source_form, "header_row_number", _("Header row"), type="number", min=0,
                            hint=_("Enter 0 if the list has no header.")) }}
      </div>
      <div class="row"><button class="button">{{ _("Read again") }}</button></div>
    </form>
  </details>

  <form class="stack" method="post" action="{{ upload_path }}/columns" data-unsaved-guard>
    {{ forms.csrf_input() }}
    <section class="card flush">
      <table class="table stacked import-table">
        <thead>
          <tr>
            <th>{{ _("Column in your file") }}</th>
            <th>{{ _("First values") }}</th>
            <th class="role-cell">{{ _("Read as") }}</th>
          </tr>
        </thead>
        <tbody>
          {% for column in table.columns %}
            {% set name = "column." ~ column.letter %}
            {% set problem = problem_by_letter[column.letter] %}
            <tr>
              <th scope="row">
                <label for="{{ name }}">{{ ui.pill(column.letter, "brand") }} {{ column.header }}</label>
              </th>
              <td class="muted">
                {% for sample in column.samples %}
                  <span class="sample">{{ sample|truncate(40, true, "…") }}{{ " ·" if not loop.last }}</span>
                {% else %}–{% endfor %}
              </td>
              <td class="role-cell">
                <div class="field">
                  <select class="input {{ 'unused' if column.role in dict(unused_roles) }}" id="{{ name }}" name="{{ name }}"
                          {%- if problem %} aria-invalid="true" aria-describedby="{{ name }}-note"{% endif %}>
                    {% if column.role is none %}<option value="">{{ _("Choose what this is") }}</option>{% endif %}
                    {{ forms.select_options(([] if column.is_never_guardian else used_roles) + unused_roles, column.role) }}
                  </select>
                  {% if problem %}
                    <p class="field-error" id="{{ name }}-note">
                      {{ ui.icon("alert") }}<span>{{ gettext(problem.value, column=column.letter) }}</span>
                    </p>
                  {% elif column.is_never_guardian %}
                    <p class="caption">{{ _("These numbers never receive texts.") }}</p>
                  {% endif %}
                </div>
              </td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </section>
    <div class="card action-bar">
      <a class="button" href="/admin/import">{{ _("Choose another file") }}</a>
      <button class="button primary">{{ _("Review changes") }}</button>
    </div>
  </form>
{% endblock %}
