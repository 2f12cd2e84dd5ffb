<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · {{ _("Kkachi") }}</title>
  <link rel="icon" href="/admin/static/logo.svg">
  {% for name in ["base", "layout", "components", "forms", "tables", "pages"] %}
    <link rel="stylesheet" href="/admin/static/{{ name }}.css">
  {% endfor %}
  {% block head %}{% endblock %}
  <script type="module" src="/admin/static/console.js"></script>
</head>
<body>
  {% block body %}{% endblock %}
</body>
</html>
