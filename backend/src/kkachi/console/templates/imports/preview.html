{% extends "imports/layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}
{% import "imports/macros.html" as parts %}
{% set step_number = 3 %}

{% block step %}
  {% if is_stale %}
    {% call ui.banner("danger") %}
      {{ _("The roster changed while you were reviewing, so nothing was imported. Review the changes again.") }}
    {% endcall %}
  {% endif %}
  {{ parts.summary_counts(plan.build_summary()) }}

  {% if plan.open_questions %}
    {% include "imports/questions.html" %}
  {% elif plan.is_empty %}
    {% call ui.banner("info") %}{{ _("There is nothing to import. This file would not change the roster.") }}{% endcall %}
  {% endif %}

  {% if plan.answered_count %}
    <form class="row spread" method="post" action="{{ upload_path }}/answers">
      {{ forms.csrf_input() }}
      <p class="muted">{{ ngettext("Your %(num)s answer is included below.", "Your %(num)s answers are included below.", plan.answered_count) }}</p>
      <button class="button quiet" name="clear_answers">{{ _("Answer again") }}</button>
    </form>
  {% endif %}

  {{ parts.report_section(_("Skipped rows"), "danger", plan.skipped_rows) }}
  {{ parts.report_section(_("Worth checking"), "warning", plan.warnings) }}

  {% call(change) parts.section(_("Changed students"), "info", plan.changes, [_("On the roster now"), _("What changes")]) %}
    {{ parts.leading_cells(change.entry.row_numbers, change.student.name) }}
    <td class="muted">{{ parts.student_details(change.student) }}</td>
    <td>{{ parts.change_lines(change) }}</td>
  {% endcall %}

  {% if plan.new_class_names %}
    <section class="card stack">
      <h2>{{ _("New classes") }} {{ ui.pill(plan.new_class_names|length|number, "success") }}</h2>
      <div class="row">{% for name in plan.new_class_names %}{{ ui.pill(name, "brand") }}{% endfor %}</div>
    </section>
  {% endif %}

  {% set student_headers = [_("Student’s class"), _("Texts go to")] %}
  {% call(entry) parts.section(_("New students"), "success", plan.additions, student_headers) %}
    {{ parts.leading_cells(entry.row_numbers, entry.name) }}{{ parts.student_cells(entry) }}
  {% endcall %}
  {% call(change) parts.section(_("Unchanged students"), "neutral", plan.unchanged_students, student_headers, is_open=false) %}
    {{ parts.leading_cells(change.entry.row_numbers, change.student.name) }}{{ parts.student_cells(change.student) }}
  {% endcall %}

  <form class="card action-bar {{ 'static' if plan.open_questions }}" method="post" action="{{ upload_path }}/confirm">
    {{ forms.csrf_input() }}
    <input type="hidden" name="digest" value="{{ plan.compute_digest() }}">
    <a class="button" href="{{ upload_path }}/columns">{{ _("Back to columns") }}</a>
    {% if plan.open_questions %}
      <p class="muted">{{ _("Answer the questions above to import.") }}</p>
    {% elif plan.is_empty %}
      <a class="button primary" href="/admin/import">{{ _("Choose another file") }}</a>
    {% else %}
      <button class="button primary">
        {{ ngettext("Import %(num)s student", "Import %(num)s students", plan.additions|length + plan.changes|length) }}
      </button>
    {% endif %}
  </form>
{% endblock %}
