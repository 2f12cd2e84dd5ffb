<fieldset class="field">
  <legend class="field-label">{{ _("Role") }}</legend>
  {{ forms.choice(form, "role", _("Staff"), "staff", "radio", _("Marks attendance and sends texts in the app.")) }}
  {{ forms.choice(form, "role", _("Administrator"), "admin", "radio", _("Uses the app and this console.")) }}
  {{ forms.field_error(form, "role") }}
</fieldset>
