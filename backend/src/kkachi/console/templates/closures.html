{% extends "layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ _("Closures") }}{% endblock %}

{% block content %}
  {{ ui.page_header(_("Closures"), _("No timetabled class meets on these days. Make-up sessions and scheduled texts still go ahead.")) }}
  <div class="columns even">
    {% call forms.edit_form() %}
      <h2>{{ _("Close the academy") }}</h2>
      <div class="field-row">
        {{ forms.text_field(form, "first_date", _("First day"), type="date", min=today) }}
        {{ forms.text_field(form, "last_date", _("Last day"), type="date", min=today, hint=_("Leave blank for one day.")) }}
      </div>
      {{ forms.text_field(form, "reason", _("Reason (optional)"), placeholder=_("Winter break")) }}
      <div class="row"><button class="button primary">{{ _("Add closure") }}</button></div>
    {% endcall %}
    <section class="card flush">
      {% if closures %}
        <div class="card-header"><h2>{{ _("Upcoming and recent") }}</h2></div>
        <ul class="list">
          {% for closure in closures|selectattr("last_date", ">=", today)|list + closures|selectattr("last_date", "<", today)|reverse|list %}
            {% set remove_path = "/admin/closures/%s/remove" % closure.id %}
            <li>
              <div class="list-body">
                <strong>
                  {{ closure.first_date|short_date }}
                  {% if closure.last_date != closure.first_date %}– {{ closure.last_date|short_date }}{% endif %}
                </strong>
                <p class="caption">
                  {{ closure.first_date.year }}{{ "–%d" % closure.last_date.year if closure.last_date.year != closure.first_date.year }}
                  {{ "· " ~ closure.reason if closure.reason }}
                </p>
              </div>
              {% if closure.last_date < today %}
                {{ ui.pill(_("Past")) }}
              {% elif closure.first_date < today %}
                {{ forms.confirm_button(remove_path, _("Reopen today"), _("Reopen from today?"),
                                        _("A change applies from today. Past days stay as they were."), "quiet") }}
              {% else %}
                {{ forms.confirm_button(remove_path, _("Remove"), _("Remove this closure?"),
                                        _("Classes will meet as usual on these days."), "quiet") }}
              {% endif %}
            </li>
          {% endfor %}
        </ul>
      {% else %}
        {{ ui.empty_state("calendar", _("No closures planned"), _("Add holidays and breaks, so that nobody counts as not present on them.")) }}
      {% endif %}
    </section>
  </div>
{% endblock %}
