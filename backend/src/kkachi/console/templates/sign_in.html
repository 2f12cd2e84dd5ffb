{% extends "standalone.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ _("Sign in") }}{% endblock %}

{# Changing the language reloads the page, which would discard a pending form. #}
{% block language %}{{ super() if "pending_form" not in form.values }}{% endblock %}

{% block content %}
  <div>
    <h1>{{ _("Kkachi admin console") }}</h1>
    <p class="muted">{{ _("Manage your academy's students, classes and staff.") }}</p>
  </div>
  <form class="card stack" method="post" action="{{ current_path }}" novalidate>
    {{ forms.csrf_input() }}
    {% if "pending_form" in form.values %}
      <input type="hidden" name="pending_form" value="{{ form.values['pending_form'] }}">
      {% call ui.banner("warning") %}{{ _("Your session has ended. Sign in again to save what you entered.") }}{% endcall %}
    {% endif %}
    {{ forms.text_field(form, "academy_code", _("Academy code"), autocapitalize="none", spellcheck="false") }}
    {{ forms.text_field(form, "username", _("Username"), autocomplete="username", autocapitalize="none") }}
    {{ forms.text_field(form, "password", _("Password"), type="password", autocomplete="current-password") }}
    {% if refusal %}
      {% call ui.banner("danger") %}
        {% if refusal.code == "academyNotRegistered" %}
          {{ _("Academy not registered. Check the academy code.") }}
        {% elif refusal.code == "wrongCredentials" %}
          {{ _("Wrong credentials. Check your username and password.") }}
        {% elif refusal.code == "accountDisabled" %}
          {{ _("This account is disabled. Ask another administrator.") }}
        {% elif refusal.code == "tooManyAttempts" %}
          {% set minute_count = (refusal.details.retry_after_seconds / 60)|round(method="ceil")|int %}
          {{ _("Too many attempts. Try again in %(minutes)s min.", minutes=minute_count) }}
        {% else %}
          {{ _("The console is for administrators. Use this account in the Kkachi app.") }}
        {% endif %}
      {% endcall %}
    {% endif %}
    <button class="button primary">{{ _("Sign in") }}</button>
  </form>
  <p class="caption">{{ _("Forgot your password? Another administrator or your Kkachi operator can reset it.") }}</p>
{% endblock %}
