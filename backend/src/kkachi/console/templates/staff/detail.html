{% extends "layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ staff.display_name }}{% endblock %}

{% block content %}
  {{ ui.page_header(staff.display_name, staff.auth_user.username, "/admin/staff", _("Staff accounts")) }}
  <div class="columns">
    {% call forms.edit_form(current_path) %}
      <h2>{{ _("Profile") }}</h2>
      {{ forms.text_field(form, "display_name", _("Name")) }}
      {% include "staff/role_field.html" %}
      <div class="row"><button class="button primary">{{ _("Save") }}</button></div>
    {% endcall %}
    <div class="stack">
      {% call forms.edit_form(current_path ~ "/password") %}
        <h2>{{ _("Reset password") }}</h2>
        {# Tells a password manager whose password this is, so that it keeps the administrator's own. #}
        <input value="{{ staff.auth_user.username }}" autocomplete="username" hidden>
        {{ forms.text_field(form, "password", _("New password"), type="password", autocomplete="new-password",
                            hint=_("At least 8 characters. The account is signed out on every device.")) }}
        <div class="row"><button class="button tinted">{{ _("Reset password") }}</button></div>
      {% endcall %}
      <section class="card stack">
        <div class="row spread">
          <h2>{{ _("Access") }}</h2>
          {{ ui.pill(_("Enabled"), "success", "check") if staff.active else ui.pill(_("Disabled"), "danger", "x") }}
        </div>
        <p class="muted">{{ _("A disabled account cannot sign in. Its attendance marks and texts are kept, and texts that it scheduled still go out.") }}</p>
        <div class="row">
          {% if staff.active %}
            {{ forms.confirm_button(current_path ~ "/disable", _("Disable account"),
                                    _("Disable the account of %(name)s?", name=staff.display_name),
                                    _("It is signed out on every device at once. You can enable it again later.")) }}
          {% else %}
            {{ forms.post_button(current_path ~ "/enable", _("Enable account"), "tinted") }}
          {% endif %}
        </div>
        {{ forms.field_error(form, "active") }}
      </section>
    </div>
  </div>
{% endblock %}
