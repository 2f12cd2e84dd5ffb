/* Parts that belong to one page. */
.steps { counter-reset: step; }
.steps > li { flex-wrap: wrap; gap: 12px 16px; padding-block: 16px; counter-increment: step; }
.steps .list-body { flex-basis: 200px; }
.step-number { display: grid; flex: none; place-items: center; align-self: flex-start; width: 32px; height: 32px; border-radius: 50%; background: var(--tone-tint); color: var(--tone); font-weight: 700; }
.step-number:empty::before { content: counter(step); }
.list-link { display: flex; flex: 1; align-items: center; gap: 12px; min-width: 0; min-height: var(--control-height); color: inherit; overflow-wrap: anywhere; }
.list-link > .icon { color: var(--tone, var(--text-tertiary)); }
.session-time { color: var(--brand); font-weight: 700; }
.not-held { color: var(--text-tertiary); text-decoration: line-through; }
progress { width: 88px; height: 6px; overflow: hidden; border: 0; border-radius: 3px; background: var(--outline); appearance: none; }
progress::-webkit-progress-bar { background: var(--outline); }
progress::-webkit-progress-value { background: var(--success); }
progress::-moz-progress-bar { background: var(--success); }

.guardian-row { display: grid; grid-template-columns: minmax(0, 2fr) minmax(0, 3fr) auto; align-items: start; gap: 12px; }
.guardian-row > .choice { margin-top: calc(1.22rem + 6px); }
.guardian-row:not(:has(.choice)) > .field:last-of-type { grid-column: span 2; }
.guardian-row:has(:checked) .input { color: var(--text-tertiary); text-decoration: line-through; }
.timetable-fields { display: grid; grid-template-columns: repeat(auto-fill, minmax(116px, 1fr)); align-items: start; gap: 12px; }
.choice-grid.picker { grid-template-columns: repeat(auto-fill, minmax(240px, 1fr)); padding: 16px; }
.sticky-actions { position: sticky; bottom: 0; padding: 12px 0; background: var(--screen-background); }
.card .sticky-actions { background: var(--card-background); }

.month-picker { display: flex; align-items: center; gap: 8px; }
.month-picker + .toolbar { flex: 0 1 560px; }
.month-picker h2 { min-width: 132px; text-align: center; }
.register-scroll { max-height: max(420px, 100vh - 290px); overflow: auto; }
.register { width: 100%; border-spacing: 0; font-size: 0.75rem; text-align: center; }
.register th, .register td { padding: 0; border-right: 1px solid var(--neutral-tint); border-bottom: 1px solid var(--outline); }
.register thead th { position: sticky; top: 0; z-index: 1; min-width: 44px; padding: 8px 2px; background: var(--screen-background); color: var(--text-secondary); line-height: 1.3; }
.register thead small { display: block; font-size: inherit; font-weight: 400; }
.register thead .today { background: var(--action); color: var(--card-background); }
.register .student-name { position: sticky; left: 0; z-index: 1; width: 150px; min-width: 104px; max-width: 150px; padding: 4px 12px; border-right-color: var(--outline); background: var(--card-background); font-size: 0.875rem; text-align: left; }
.register thead .student-name { z-index: 2; background: var(--screen-background); font-size: inherit; }
.register .student-name a { color: inherit; }
.register .student-name .caption { display: block; overflow: hidden; font-size: 0.75rem; text-overflow: ellipsis; white-space: nowrap; }
.register .day-off { background: var(--screen-background); }
.register .total { font-size: 0.875rem; font-weight: 600; }
.register .total.zero { color: var(--text-tertiary); font-weight: 400; }
.register .total:not(:has(+ .total)) { border-right-color: var(--control-outline); }
.register thead .total { padding-inline: 6px; font-size: inherit; }
.day-cell { display: flex; flex-direction: column; align-items: center; justify-content: center; height: 50px; margin: 2px; border-radius: 8px; background: var(--tone-tint); color: var(--tone); font-size: 0.6875rem; line-height: 1.25; }
.day-cell .icon { width: 15px; height: 15px; stroke-width: 2.5; }
.day-cell:hover { outline: 2px solid var(--action); text-decoration: none; }

@media (max-width: 640px) {
  .guardian-row { display: flex; flex-direction: column; align-items: stretch; padding: 12px; border-radius: 12px; background: var(--screen-background); }
  .guardian-row > .choice { align-self: end; margin-top: 0; }
  .steps > li > .row { padding-left: 48px; }
  .sticky-actions .button { min-width: 0; padding-inline: 12px; font-size: 0.875rem; }
  .register .student-name { max-width: 104px; }
  .counts:has(+ .columns) { grid-template-columns: repeat(auto-fit, minmax(60px, 1fr)); }
  progress { width: 48px; }
}
@media print {
  .register-scroll { max-height: none; overflow: visible; }
  .register thead th, .register .student-name { position: static; min-width: 0; }
  .register { zoom: 0.7; }
  .card.flush:has(.register) { overflow: visible; page: register; }
  .content:has(.register) { page: register; }
  @page register { size: landscape; }
}
