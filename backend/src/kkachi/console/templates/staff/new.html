{% extends "layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ _("Issue account") }}{% endblock %}

{% block content %}
  {{ ui.page_header(_("Issue account"), back_path="/admin/staff", back_label=_("Staff accounts")) }}
  {% call forms.edit_form(class="card stack narrow") %}
    {{ forms.text_field(form, "display_name", _("Name"), hint=_("Colleagues see it on attendance marks and texts.")) }}
    {{ forms.text_field(form, "username", _("Username"), hint=_("Upper and lower case are the same. It cannot be changed later."),
                        autocomplete="off", autocapitalize="none", spellcheck="false") }}
    {{ forms.text_field(form, "password", _("Password"), type="password", autocomplete="new-password",
                        hint=_("At least 8 characters. Pass it on yourself: it is not shown again.")) }}
    {% include "staff/role_field.html" %}
    <div class="row"><button class="button primary">{{ _("Issue account") }}</button></div>
  {% endcall %}
{% endblock %}
