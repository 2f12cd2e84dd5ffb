{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}
{% import "imports/macros.html" as parts %}
{% set proposal_count = plan.open_questions|selectattr("proposal")|list|length %}
{% set choice_labels = {
  "update": _("Same student: update"),
  "keep-both": _("Same student: keep the old number too"),
  "add": _("A different student: add"),
  "skip": _("Skip this student"),
} %}

<form class="card stack" method="post" action="{{ upload_path }}/answers" data-unsaved-guard>
  {{ forms.csrf_input() }}
  <div>
    <h2>{{ _("Your answer is needed") }} {{ ui.pill(plan.open_questions|length|number, "warning") }}</h2>
    <p class="muted">{{ _("These rows may describe students who are already on the roster, with another number or none.") }}</p>
    {% if shown_questions|length < plan.open_questions|length %}
      <p class="muted">{{ _("The first %(count)s are shown. Save them to see the next.", count=shown_questions|length) }}</p>
    {% endif %}
  </div>
  {% for question in shown_questions %}
    <fieldset class="field question">
      <legend>
        <strong>{{ question.entry.name }}</strong>
        <span class="caption">{{ _("Row %(number)s", number=question.entry.row_numbers|join(", ")) }}</span>
        <span class="question-source muted">{{ _("In the file:") }} {{ parts.student_details(question.entry) }}</span>
      </legend>
      {% for choice in question.choices %}
        <label class="choice">
          <input type="radio" name="answer.{{ question.entry.row_number }}" value="{{ choice.key }}">
          <span>
            <strong>{{ choice_labels[choice.action] }}</strong>
            {{ ui.pill(_("Proposed"), "info") if choice == question.proposal }}
            {% if choice.change %}
              <span class="caption">
                {{ _("On the roster:") }} {{ parts.student_details(choice.change.student) }}
                {% if not choice.change.student.active %} · {{ _("Deactivated") }}{% endif %}
              </span>
              {{ parts.change_lines(choice.change) }}
            {% endif %}
          </span>
        </label>
      {% endfor %}
    </fieldset>
  {% endfor %}
  <div class="row">
    <button class="button primary">{{ _("Save answers") }}</button>
    {% if proposal_count > 1 %}
      <button class="button tinted" name="accept_proposals">{{ _("Use the proposal for the rest") }}</button>
    {% endif %}
  </div>
</form>
