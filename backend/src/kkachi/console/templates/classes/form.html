{% extends "layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}

{% set heading = _("Edit class") if academy_class else _("Add class") %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
  {% if academy_class %}
    {{ ui.page_header(heading, back_path="/admin/classes/%s" % academy_class.id, back_label=academy_class.name) }}
  {% else %}
    {{ ui.page_header(heading, back_path="/admin/classes", back_label=_("Classes")) }}
  {% endif %}
  <div class="columns">
    {% call forms.edit_form() %}
      {{ forms.text_field(form, "name", _("Class name")) }}
      <section class="section stack">
        <div>
          <h2>{{ _("Weekly timetable") }}</h2>
          <p class="caption">{{ _("Enter each day’s start time on the 24-hour clock, as 15:30 or 1530. Separate two times with a comma, and leave other days blank.") }}</p>
        </div>
        <div class="timetable-fields">
          {% for weekday in range(7) %}
            {{ forms.text_field(form, "timetable.%d" % weekday, weekday_names[weekday], placeholder="--:--") }}
          {% endfor %}
        </div>
        {% if academy_class %}
          {% call ui.banner("info") %}{{ _("A change applies from today. Past days stay as they were.") }}{% endcall %}
        {% endif %}
      </section>
      <div class="row"><button class="button primary">{{ _("Save") }}</button></div>
    {% endcall %}
    {% if academy_class %}
      <section class="card stack">
        <h2>{{ _("End class") }}</h2>
        <p class="muted">{{ _("An ended class leaves the app. Its students stay in the academy, and its past days stay in the register.") }}</p>
        <div class="row">
          {{ forms.confirm_button("/admin/classes/%s/end" % academy_class.id, _("End class"),
                                  _("End %(name)s?", name=academy_class.name),
                                  _("Its sessions from today on are removed. This cannot be undone.")) }}
        </div>
      </section>
    {% endif %}
  </div>
{% endblock %}
