{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="/admin/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{# A call block holds the page's actions. #}
{% macro page_header(title, description="", back_path="", back_label="") %}
  <header class="page-header">
    <div>
      {% if back_path %}
        <a class="back-link" href="{{ back_path }}">{{ icon("chevron-left") }}{{ back_label }}</a>
      {% endif %}
      <h1>{{ title }}</h1>
      {% if description %}<p class="muted">{{ description }}</p>{% endif %}
    </div>
    {% if caller is defined %}<div class="row">{{ caller() }}</div>{% endif %}
  </header>
{% endmacro %}

{# `tone` is success, warning, danger, info, brand or neutral. #}
{% macro pill(text, tone="neutral", icon_name="") -%}
  <span class="pill tone-{{ tone }}">{% if icon_name %}{{ icon(icon_name) }}{% endif %}{{ text }}</span>
{%- endmacro %}

{% macro banner(tone) %}
  <div class="banner tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
    {{ icon({"success": "check", "info": "info"}.get(tone, "alert")) }}
    <div>{{ caller() }}</div>
  </div>
{% endmacro %}

{% macro count_box(value, label, tone="brand") %}
  <div class="count tone-{{ tone }}"><strong>{{ value|number }}</strong> {{ label }}</div>
{% endmacro %}

{# A call block holds the buttons that lead on. #}
{% macro empty_state(icon_name, title, description) %}
  <div class="empty-state">
    {{ icon(icon_name) }}
    <h2>{{ title }}</h2>
    <p class="muted">{{ description }}</p>
    {% if caller is defined %}<div class="row">{{ caller() }}</div>{% endif %}
  </div>
{% endmacro %}

{% macro language_link(path, class) %}
  {% set code, name = ("en", "English") if language == "ko" else ("ko", "한국어") %}
  <a class="{{ class }}" href="/admin/language/{{ code }}?{{ {'next': path}|urlencode }}" lang="{{ code }}">
    {{ icon("globe") }}{{ name }}
  </a>
{% endmacro %}
