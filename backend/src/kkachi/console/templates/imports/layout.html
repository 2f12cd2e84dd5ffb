{# The frame of the import's steps. A page sets `step_number`, from 1 to 4. #}
{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ _("Import roster") }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="/admin/static/imports.css">
  <script type="module" src="/admin/static/imports.js"></script>
{% endblock %}

{% block content %}
  {{ ui.page_header(
    _("Import roster"),
    upload.file_name if upload is defined else _("Add and update students from the spreadsheet you already have."),
  ) }}
  <ol class="import-steps">
    {% for label in [_("Upload"), _("Check columns"), _("Review changes"), _("Done")] %}
      <li class="{{ 'completed' if loop.index < step_number }}"
          {%- if loop.index == step_number %} aria-current="step"{% endif %}>
        <span class="import-step-number">{{ ui.icon("check") if loop.index < step_number else loop.index }}</span>
        <span class="import-step-label">{{ label }}</span>
      </li>
    {% endfor %}
  </ol>
  {% block step %}{% endblock %}
{% endblock %}
