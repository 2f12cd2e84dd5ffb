{% extends "layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ _("Settings") }}{% endblock %}

{% block content %}
  {{ ui.page_header(_("Settings"), _("Changes reach everyone’s phone at once.")) }}
  <div class="columns">
    <div class="stack">
      {% call forms.edit_form() %}
        <div>
          <h2>{{ _("Sending window") }}</h2>
          <p class="caption">{{ _("A text outside this window waits until it next opens. This also applies to texts already scheduled.") }}</p>
        </div>
        <div class="field-row">
          {{ forms.text_field(form, "send_window_start", _("From"), type="time") }}
          {{ forms.text_field(form, "send_window_end", _("Until"), type="time") }}
        </div>
        {{ forms.choice(form, "weekend_sending", _("Send on weekends"), hint=_("When off, Saturday and Sunday texts wait until Monday.")) }}
        <section class="section stack">
          <h2>{{ _("Photos") }}</h2>
          {{ forms.choice(form, "mms_enabled", _("The academy subscribes to MMS"),
                          hint=_("Staff can attach up to 3 photos. When off, scheduled texts with photos fail.")) }}
        </section>
        <div class="row"><button class="button primary">{{ _("Save") }}</button></div>
      {% endcall %}
      {% if classes_outside_window %}
        <section class="card flush">
          <div class="card-header">
            <div>
              <h2>{{ _("Classes outside the sending window") }}</h2>
              <p class="caption">{{ _("An arrival or absence text written during these sessions reaches guardians hours or days later.") }}</p>
            </div>
          </div>
          <ul class="list">
            {% for academy_class in classes_outside_window %}
              <li>
                <a class="list-link" href="/admin/classes/{{ academy_class.id }}">
                  <span class="list-body row">
                    <strong>{{ academy_class.name }}</strong>
                    {% for slot in academy_class.slots if is_outside_window(academy, slot.weekday, slot.start_time) %}
                      {{ ui.pill(weekday_names[slot.weekday] ~ " " ~ slot.start_time|clock_time, "warning", "alert") }}
                    {% endfor %}
                  </span>
                  {{ ui.icon("chevron-right") }}
                </a>
              </li>
            {% endfor %}
          </ul>
        </section>
      {% endif %}
    </div>
    <section class="card stack">
      <h2>{{ academy.name }}</h2>
      <dl class="facts">
        <div><dt>{{ _("Academy code") }}</dt><dd>{{ academy.code }}</dd></div>
        <div><dt>{{ _("Sender number") }}</dt><dd>{{ academy.sender_number }}</dd></div>
        <div><dt>{{ _("Time zone") }}</dt><dd>{{ academy.timezone }}</dd></div>
      </dl>
      <p class="caption">{{ _("To change the sender number, ask your Kkachi operator.") }}</p>
    </section>
  </div>
{% endblock %}
