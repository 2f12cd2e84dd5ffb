{# Import this file `with context`: the forms need `csrf_token`. #}
{% from "macros/errors.html" import describe_error %}
{% from "macros/ui.html" import icon %}

{% macro csrf_input() -%}
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{%- endmacro %}

{# A form that asks before its edits are abandoned. The server validates, so that errors are translated. #}
{% macro edit_form(action="", class="card stack") %}
  <form class="{{ class }}" method="post" {{- {"action": action or none}|xmlattr }} novalidate autocomplete="off"
        data-unsaved-guard>
    {{ csrf_input() }}
    {{ caller() }}
  </form>
{% endmacro %}

{% macro field_error(form, name) %}
  {% if name in form.errors %}
    <p class="field-error" id="{{ name }}-error" role="alert">
      {{ icon("alert") }}<span>{{ describe_error(form.errors[name]) }}</span>
    </p>
  {% endif %}
{% endmacro %}

{% macro error_attributes(form, name) -%}
  {% if name in form.errors %} aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}
{%- endmacro %}

{# Further keyword arguments become attributes of the input. A password is never sent back. #}
{% macro text_field(form, name, label, type="text", hint="") %}
  <div class="field">
    <label class="field-label" for="{{ name }}">{{ label }}</label>
    <input class="input" id="{{ name }}" name="{{ name }}" type="{{ type }}"
           value="{{ form.values.get(name, '') if type != 'password' }}"
           {{- error_attributes(form, name) }}{{ kwargs|xmlattr }}>
    {% if type == "password" %}
      <button class="reveal-button" type="button" aria-label="{{ _('Show what I typed') }}" aria-pressed="false"
              data-reveals="{{ name }}" hidden>{{ icon("eye") }}</button>
    {% endif %}
    {{ field_error(form, name) }}
    {% if hint and name not in form.errors %}<p class="caption">{{ hint }}</p>{% endif %}
  </div>
{% endmacro %}

{# `options` holds (value, label) pairs. #}
{% macro select_options(options, selected_value) %}
  {% for value, label in options %}
    <option value="{{ value }}" {{ "selected" if value|string == selected_value|string }}>{{ label }}</option>
  {% endfor %}
{% endmacro %}

{% macro select_field(form, name, label, options) %}
  <div class="field">
    <label class="field-label" for="{{ name }}">{{ label }}</label>
    <select class="input" id="{{ name }}" name="{{ name }}" {{- error_attributes(form, name) }}>
      {{ select_options(options, form.values.get(name, "")) }}
    </select>
    {{ field_error(form, name) }}
  </div>
{% endmacro %}

{# `type` is checkbox or radio. #}
{% macro choice(form, name, label, value="on", type="checkbox", hint="") %}
  <label class="choice">
    <input type="{{ type }}" name="{{ name }}" value="{{ value }}"
           {{ "checked" if value|string in form.values.getlist(name) }}{{ error_attributes(form, name) }}>
    <span>{{ label }} {% if hint %}<span class="caption">{{ hint }}</span>{% endif %}</span>
  </label>
{% endmacro %}

{% macro post_button(action, label, class="") %}
  <form method="post" action="{{ action }}">
    {{ csrf_input() }}
    <button class="button {{ class }}">{{ label }}</button>
  </form>
{% endmacro %}

{# A button that posts to `action` after a confirmation. The popover needs no script. #}
{% macro confirm_button(action, label, title, description, class="danger") %}
  <button class="button {{ class }}" type="button" popovertarget="{{ action }}">{{ label }}</button>
  <div class="dialog" id="{{ action }}" popover role="alertdialog" aria-label="{{ title }}">
    <form class="stack" method="post" action="{{ action }}">
      {{ csrf_input() }}
      <h2>{{ title }}</h2>
      <p class="muted">{{ description }}</p>
      <div class="row">
        <button class="button" type="button" popovertarget="{{ action }}" autofocus>{{ _("Go back") }}</button>
        <button class="button destructive">{{ label }}</button>
      </div>
    </form>
  </div>
{% endmacro %}
