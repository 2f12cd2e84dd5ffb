{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ _("Staff accounts") }}{% endblock %}

{% block content %}
  {% set description = _("Staff sign in to the app with the academy code “%(code)s” and their own username.", code=admin.academy.code) %}
  {% call ui.page_header(_("Staff accounts"), description) %}
    <a class="button primary" href="/admin/staff/new">{{ ui.icon("plus") }}{{ _("Issue account") }}</a>
  {% endcall %}
  <div class="card flush">
    <table class="table stacked">
      <thead>
        <tr><th>{{ _("Name") }}</th><th>{{ _("Username") }}</th><th>{{ _("Role and status") }}</th></tr>
      </thead>
      <tbody>
        {% for staff in accounts %}
          <tr>
            <td>
              <a class="row-link" href="/admin/staff/{{ staff.id }}">{{ staff.display_name }}</a>
              {% if staff.id == admin.id %}<span class="caption">{{ _("(you)") }}</span>{% endif %}
            </td>
            <td class="muted">{{ staff.auth_user.username }}</td>
            <td>
              {{ ui.pill(_("Administrator"), "brand") if staff.role == "admin" else ui.pill(_("Staff")) }}
              {{ ui.pill(_("Enabled"), "success", "check") if staff.active else ui.pill(_("Disabled"), "danger", "x") }}
            </td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% endblock %}
