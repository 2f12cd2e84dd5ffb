{% extends "document.html" %}
{% from "macros/ui.html" import banner, language_link %}

{% block body %}
  <main class="standalone stack">
    <div class="row spread">
      <img src="/admin/static/logo.svg" alt="Kkachi" width="64" height="64">
      {% block language %}{{ language_link(current_path, "button quiet") }}{% endblock %}
    </div>
    {% if notice %}{% call banner("success") %}{{ notice }}{% endcall %}{% endif %}
    {% block content %}{% endblock %}
  </main>
{% endblock %}
