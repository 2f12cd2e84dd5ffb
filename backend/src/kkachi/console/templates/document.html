<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Kkachi</title>
  <link rel="icon" href="/admin/static/logo.svg">
  <link rel="stylesheet" href="/admin/static/base.css">
  <link rel="stylesheet" href="/admin/static/components.css">
  <link rel="stylesheet" href="/admin/static/pages.css">
  {% block head %}{% endblock %}
  <script type="module" src="/admin/static/console.js"></script>
</head>
<body>
  {% block body %}{% endblock %}
</body>
</html>
