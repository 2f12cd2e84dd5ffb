{% extends "standalone.html" %}
{% import "macros/forms.html" as forms with context %}

{% block title %}{{ _("Save what you entered?") }}{% endblock %}
{# Changing the language reloads the page, which would discard the form. #}
{% block language %}{% endblock %}

{% block content %}
  <form class="card stack" method="post" action="{{ action }}">
    {{ forms.csrf_input() }}
    {% for name, value in fields %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
    <h1>{{ _("Save what you entered?") }}</h1>
    <p class="muted">{{ _("You are now signed in to %(academy)s. The form that you filled in earlier has not been saved yet.", academy=academy_name) }}</p>
    <div class="row">
      <button class="button primary" autofocus>{{ _("Save") }}</button>
      <a class="button" href="/admin/">{{ _("Discard") }}</a>
    </div>
  </form>
{% endblock %}
