{% from "macros/ui.html" import pill %}

{% set status_styles = {
  "arrived": {"tone": "success", "icon": "check", "label": _("Arrived")},
  "left": {"tone": "brand", "icon": "log-out", "label": _("Left")},
  "late": {"tone": "warning", "icon": "clock", "label": _("Late")},
  "absent": {"tone": "danger", "icon": "x", "label": _("Absent")},
  "notPresent": {"tone": "neutral", "icon": "minus", "label": _("Not present")},
} %}

{% macro status_pill(status, time=none) -%}
  {% set style = status_styles[status] %}
  {{- pill(style.label ~ (" " ~ time|clock_time if time else ""), style.tone, style.icon) -}}
{%- endmacro %}
