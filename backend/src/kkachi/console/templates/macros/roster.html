{# Import this file `with context`: the pagination needs `request`. #}
{% from "macros/forms.html" import select_options %}
{% from "macros/ui.html" import icon, pill %}

{% macro student_count(count) -%}
  {{ ngettext("%(count)s student", "%(count)s students", count, count=count|number) }}
{%- endmacro %}

{% macro search_input(search_text) %}
  <input class="input" type="search" name="q" value="{{ search_text }}" maxlength="100"
         aria-label="{{ _('Search students') }}" placeholder="{{ _('Name or guardian number') }}">
{% endmacro %}

{% macro class_filter(classes, selected_class) %}
  <select class="input" name="class_id" aria-label="{{ _('Class') }}">
    <option value="">{{ _("All classes") }}</option>
    {% for academy_class in classes %}
      {{ select_options([(academy_class.id, academy_class.name)], selected_class.id if selected_class else "") }}
    {% endfor %}
  </select>
{% endmacro %}

{% macro page_link(number, icon_name, label, is_available) %}
  {% if is_available %}
    <a class="button square" href="?{{ request.url.include_query_params(page=number).query }}"
       aria-label="{{ label }}">{{ icon(icon_name) }}</a>
  {% else %}
    <button class="button square" type="button" aria-label="{{ label }}" disabled>{{ icon(icon_name) }}</button>
  {% endif %}
{% endmacro %}

{% macro pagination(page) %}
  {% if page.page_count > 1 %}
    <nav class="pagination" aria-label="{{ _('Pages') }}">
      <span class="caption">{{ student_count(page.total_count) }}</span>
      <div class="row">
        {{ page_link(page.number - 1, "chevron-left", _("Previous page"), page.number > 1) }}
        <span>{{ page.number }} / {{ page.page_count }}</span>
        {{ page_link(page.number + 1, "chevron-right", _("Next page"), page.number < page.page_count) }}
      </div>
    </nav>
  {% endif %}
{% endmacro %}

{% macro guardian_list(student) %}
  {% for guardian in student.guardians %}
    <span class="guardian">{{ guardian.name }} <span class="nowrap">{{ guardian.phone|phone }}</span></span>{{ " ·" if not loop.last }}
  {% else %}
    {{ pill(_("No guardian number"), "warning", "alert") }}
  {% endfor %}
{% endmacro %}

{% macro timetable(academy_class, academy) %}
  <div class="row">
    {% for slot in academy_class.slots %}
      {% set label = weekday_names[slot.weekday] ~ " " ~ slot.start_time|clock_time %}
      {% if is_outside_window(academy, slot.weekday, slot.start_time) %}
        {{ pill(label ~ " · " ~ _("Outside sending window"), "warning", "alert") }}
      {% else %}
        {{ pill(label, "brand") }}
      {% endif %}
    {% else %}
      {{ pill(_("No timetable yet"), "warning", "alert") }}
    {% endfor %}
  </div>
{% endmacro %}
