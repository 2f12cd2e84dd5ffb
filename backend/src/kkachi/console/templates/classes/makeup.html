{% extends "layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ _("Add make-up") }}{% endblock %}

{% block content %}
  {{ ui.page_header(_("Add make-up"), _("One extra session for the whole class. It is held even during a closure."),
                    "/admin/classes/%s" % academy_class.id, academy_class.name) }}
  {% call forms.edit_form(class="card stack narrow") %}
    <div class="field-row">
      {{ forms.text_field(form, "date", _("Date"), type="date", min=today) }}
      {{ forms.text_field(form, "start_time", _("Start time"), type="time") }}
    </div>
    <div class="row"><button class="button primary">{{ _("Add make-up") }}</button></div>
  {% endcall %}
{% endblock %}
