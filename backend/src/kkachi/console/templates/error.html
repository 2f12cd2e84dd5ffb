{% extends "layout.html" if signed_in_admin else "standalone.html" %}
{% import "macros/ui.html" as ui %}

{% if is_form_expired %}
  {% set heading = _("This form has expired") %}
  {% set advice = _("Nothing was saved. Go back, reload the page and try again. The console needs HTTPS and cookies.") %}
{% elif status == 403 %}
  {% set heading = _("Administrators only") %}
  {% set advice = _("The console is for administrators. Use this account in the Kkachi app.") %}
{% elif status in (404, 405) %}
  {% set heading = _("Page not found") %}
  {% set advice = _("The address may be wrong, or what it pointed to has been removed.") %}
{% elif status < 500 %}
  {% set heading = _("This request could not be handled") %}
  {% set advice = _("Nothing was saved. Go back, reload the page and try again.") %}
{% else %}
  {% set heading = _("Something went wrong") %}
  {% set advice = _("Try again in a moment. If it keeps happening, tell your Kkachi operator.") %}
{% endif %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
  <div class="card flush">
    {% call ui.empty_state("alert", heading, advice) %}
      {% if status == 403 and not signed_in_admin %}
        <a class="button primary" href="/admin/sign-in">{{ _("Sign in") }}</a>
      {% else %}
        <a class="button primary" href="/admin/">{{ _("Go to the overview") }}</a>
      {% endif %}
    {% endcall %}
  </div>
{% endblock %}
