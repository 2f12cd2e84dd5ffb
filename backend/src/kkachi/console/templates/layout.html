{% extends "document.html" %}
{% from "macros/ui.html" import banner, icon, language_link %}

{% block body %}
  {% set sections = [
    ("", "home", _("Overview")),
    ("register", "table", _("Attendance register")),
    ("students", "students", _("Students")),
    ("classes", "book", _("Classes")),
    ("closures", "calendar", _("Closures")),
    ("import", "upload", _("Import roster")),
    ("staff", "badge", _("Staff accounts")),
    ("settings", "settings", _("Settings")),
  ] %}
  {% set current_section = request.url.path.split("/")[2] %}
  <a class="skip-link" href="#content">{{ _("Skip to content") }}</a>
  <div class="shell">
    <aside class="sidebar">
      <a class="brand" href="/admin/">
        <img src="/admin/static/logo.svg" alt="" width="44" height="44">
        <span><strong>{{ _("Kkachi") }}</strong> <small>{{ signed_in_admin.academy_name }}</small></span>
      </a>
      <nav class="navigation" aria-label="{{ _('Sections') }}">
        {% for section, icon_name, label in sections %}
          <a class="sidebar-link" href="/admin/{{ section }}"
             {%- if section == current_section %} aria-current="page"{% endif %}>{{ icon(icon_name) }}{{ label }}</a>
        {% endfor %}
      </nav>
      <div class="account">
        <p class="account-name">{{ signed_in_admin.display_name }}</p>
        {{ language_link(current_path, "sidebar-link") }}
        <form method="post" action="/admin/sign-out">
          <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
          <button class="sidebar-link">{{ icon("log-out") }}{{ _("Sign out") }}</button>
        </form>
      </div>
    </aside>
    <main class="content stack {% block content_class %}{% endblock %}" id="content">
      {% if notice %}{% call banner("success") %}{{ notice }}{% endcall %}{% endif %}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
