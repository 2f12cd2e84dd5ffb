{% import "macros/ui.html" as ui %}

{% macro guardian_text(guardian) -%}
  {{ guardian.name }} <span class="nowrap">{{ guardian.phone|phone }}</span>
{%- endmacro %}

{# `student` is an entry of the file or a stored student. #}
{% macro student_details(student) -%}
  {{ student.class_names|join(", ") or _("No class") }}
  {% for guardian in student.guardians %} · {{ guardian_text(guardian) }}{% else %} · {{ _("No guardian") }}{% endfor %}
{%- endmacro %}

{% macro change_lines(change) %}
  {% if change.new_active is true %}
    <span class="change">{{ ui.pill(_("Enrolled again"), "success", "check") }}</span>
  {% elif change.new_active is false %}
    <span class="change">{{ ui.pill(_("Deactivated"), "danger", "minus") }} {{ _("Leaves every class") }}</span>
  {% endif %}
  {% if change.added_class_names %}
    <span class="change">{{ ui.pill(_("Joins"), "success", "plus") }} {{ change.added_class_names|join(", ") }}</span>
  {% endif %}
  {% for guardian in change.added_guardians %}
    <span class="change">{{ ui.pill(_("New guardian"), "success", "plus") }} {{ guardian_text(guardian) }}</span>
  {% endfor %}
  {% for update in change.guardian_updates %}
    <span class="change">
      {{ ui.pill(_("New number"), "warning", "alert") if update.phone != update.stored.phone else ui.pill(_("New name"), "info") }}
      <del>{{ guardian_text(update.stored) }}</del> → <ins>{{ guardian_text(update) }}</ins>
    </span>
  {% endfor %}
{% endmacro %}

{# A collapsible table. A call block renders the cells of one item, starting with `leading_cells`. #}
{% macro section(title, tone, items, headers, is_open=true) %}
  {% if items %}
    <details class="card flush import-section" {{ "open" if is_open }}>
      <summary class="card-header"><h2>{{ title }} {{ ui.pill(items|length|number, tone) }}</h2></summary>
      <div class="import-rows" tabindex="0" role="region" aria-label="{{ title }}">
        <table class="table stacked import-table">
          <thead>
            <tr>
              <th class="row-cell">{{ _("In the file") }}</th>
              <th class="name-cell">{{ _("Student’s name") }}</th>
              {% for header in headers %}<th>{{ header }}</th>{% endfor %}
            </tr>
          </thead>
          <tbody>
            {% for item in items %}<tr>{{ caller(item) }}</tr>{% endfor %}
          </tbody>
        </table>
      </div>
    </details>
  {% endif %}
{% endmacro %}

{% macro leading_cells(row_numbers, name) -%}
  <td class="row-cell caption">{{ _("Row %(number)s", number=row_numbers|join(", ")) }}</td>
  <th scope="row">{{ name|truncate(45) or "–" }}</th>
{%- endmacro %}

{% macro student_cells(student) %}
  <td>{{ student.class_names|join(", ") or "–" }}</td>
  <td>
    {%- for guardian in student.guardians %}<div>{{ guardian_text(guardian) }}</div>
    {%- else %}{{ ui.pill(_("No guardian"), "warning", "alert") }}{% endfor -%}
  </td>
{% endmacro %}

{% macro report_section(title, tone, reports) %}
  {% call(report) section(title, tone, reports, [_("Why")]) %}
    {{ leading_cells([report.row_number], report.student_name) }}
    <td>{{ gettext(report.problem.value, value=report.value) }}</td>
  {% endcall %}
{% endmacro %}

{% macro summary_counts(summary) %}
  <div class="counts import-counts">
    {{ ui.count_box(summary.added_count, _("New students"), "success") }}
    {{ ui.count_box(summary.changed_count, _("Changed students"), "info") }}
    {{ ui.count_box(summary.unchanged_count, _("Unchanged students"), "neutral") }}
    {{ ui.count_box(summary.skipped_count, _("Skipped rows"), "danger" if summary.skipped_count else "neutral") }}
  </div>
{% endmacro %}
