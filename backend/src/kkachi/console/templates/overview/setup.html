{% macro step(is_done, title, description) %}
  <li>
    {% if is_done %}
      <span class="step-number tone-success" role="img" aria-label="{{ _('Done') }}">{{ ui.icon("check") }}</span>
    {% else %}
      <span class="step-number tone-brand"></span>
    {% endif %}
    <div class="list-body">
      <h3>{{ title }}</h3>
      {% if not is_done %}<p class="muted">{{ description }}</p>{% endif %}
    </div>
    {% if not is_done %}<div class="row">{{ caller() }}</div>{% endif %}
  </li>
{% endmacro %}

<section class="card flush">
  <div class="card-header">
    <div>
      <h2>{{ _("Four steps to your first text") }}</h2>
      <p class="muted">{{ _("With your student spreadsheet at hand, it takes about five minutes.") }}</p>
    </div>
  </div>
  <ol class="list steps">
    {% call step(progress.has_guardians, _("Add your students and their guardians"),
                 _("Import the spreadsheet that you already keep, or add students one at a time.")) %}
      <a class="button" href="/admin/students/new">{{ _("Add student") }}</a>
      <a class="button primary" href="/admin/import">{{ ui.icon("upload") }}{{ _("Import a spreadsheet") }}</a>
    {% endcall %}
    {% call step(progress.has_timetable, _("Give each class its times and students"),
                 _("The timetables decide who appears under “Class today” in the app.")) %}
      <a class="button {{ 'primary' if progress.has_guardians }}" href="/admin/classes">{{ _("Set the timetable") }}</a>
    {% endcall %}
    {% call step(progress.has_colleagues, _("Issue accounts to your staff"),
                 _("Skip this if you work alone: your own account also signs in to the app.")) %}
      <a class="button {{ 'primary' if progress.has_guardians and progress.has_timetable }}" href="/admin/staff/new">{{ _("Issue account") }}</a>
    {% endcall %}
    {% set sending_hours = "%s–%s" % (academy.send_window_start|clock_time, academy.send_window_end|clock_time) %}
    {% set first_text_description %}
      {{ _("Sign in to the Kkachi app with the academy code “%(code)s”, open Compose and pick a guardian.", code=academy.code) }}
      {% if academy.weekend_sending %}
        {{ _("Texts go out every day, %(hours)s.", hours=sending_hours) }}
      {% else %}
        {{ _("Texts go out on weekdays, %(hours)s.", hours=sending_hours) }}
      {% endif %}
    {% endset %}
    {% call step(progress.has_texts, _("Send a text from the app"), first_text_description) %}
      <a class="button" href="/admin/settings">{{ _("Change sending window") }}</a>
    {% endcall %}
  </ol>
</section>
