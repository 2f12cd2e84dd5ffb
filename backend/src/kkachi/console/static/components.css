/* Cards, buttons, fields, tables and the other parts that pages share. */
.card { min-width: 0; padding: 24px; border: 1px solid var(--outline); border-radius: 16px; background: var(--card-background); }
.card.flush { padding: 0; overflow: hidden; }
.card-header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 8px 16px; padding: 16px 24px; }
.card-header > :first-child { flex: 1 1 160px; }

.button { display: inline-flex; align-items: center; justify-content: center; gap: 8px; min-height: var(--control-height); padding: 0 16px; border: 1px solid var(--control-outline); border-radius: 14px; background: var(--card-background); color: var(--text-primary); font-weight: 600; white-space: nowrap; cursor: pointer; }
.button:hover { filter: brightness(0.96); text-decoration: none; }
.button:active { transform: scale(0.98); }
.button:disabled { opacity: 0.5; cursor: not-allowed; }
.button.primary { min-width: 88px; border-color: transparent; background: var(--action); color: var(--card-background); }
.button.tinted { border-color: transparent; background: var(--action-tint); color: var(--action); }
.button.danger { border-color: transparent; background: var(--danger-tint); color: var(--danger); }
.button.destructive { border-color: transparent; background: var(--destructive); color: var(--card-background); }
.button.quiet { padding: 0 12px; border-color: transparent; color: var(--action); font-size: 0.875rem; }
.button.square { width: var(--control-height); padding: 0; }

.tone-success { --tone: var(--success); --tone-tint: var(--success-tint); }
.tone-warning { --tone: var(--warning); --tone-tint: var(--warning-tint); }
.tone-danger { --tone: var(--danger); --tone-tint: var(--danger-tint); }
.tone-info { --tone: var(--action); --tone-tint: var(--action-tint); }
.tone-brand { --tone: var(--brand); --tone-tint: var(--left-tint); }
.tone-neutral { --tone: var(--text-secondary); --tone-tint: var(--neutral-tint); }
.pill { display: inline-flex; align-items: center; gap: 4px; max-width: 100%; padding: 3px 10px; border-radius: 12px; background: var(--tone-tint); color: var(--tone); font-size: 0.75rem; font-weight: 600; overflow-wrap: anywhere; vertical-align: middle; }
.banner { display: flex; gap: 8px; padding: 12px 16px; border-radius: 12px; background: var(--tone-tint); color: var(--tone); }
.banner > .icon { margin-top: 2px; }
.banner > div { min-width: 0; }
.banner a { color: inherit; font-weight: 600; text-decoration: underline; }
.counts { display: grid; grid-template-columns: repeat(auto-fit, minmax(88px, 1fr)); gap: 8px; }
.count { padding: 12px 8px; border: 1px solid var(--outline); border-radius: 16px; background: var(--card-background); color: var(--text-secondary); font-size: 0.8125rem; font-weight: 600; text-align: center; }
.count strong { display: block; color: var(--tone); font-size: 1.625rem; line-height: 1.3; }
.empty-state { display: flex; flex-direction: column; align-items: center; gap: 8px; padding: 40px 24px; text-align: center; }
.empty-state > .icon { box-sizing: content-box; width: 28px; height: 28px; margin-bottom: 8px; padding: 16px; border-radius: 20px; background: var(--brand-tint); color: var(--brand); }
.empty-state p { max-width: 420px; }
.empty-state .row { justify-content: center; margin-top: 8px; }

.field { position: relative; display: flex; flex-direction: column; gap: 6px; min-width: 0; margin: 0; padding: 0; border: 0; }
.field-label { padding: 0; color: var(--text-secondary); font-size: 0.8125rem; font-weight: 600; }
legend.field-label { margin-bottom: 6px; }
.field-row { display: grid; grid-template-columns: repeat(auto-fit, minmax(140px, 1fr)); align-items: start; gap: 12px; }
.field-error { display: flex; gap: 4px; color: var(--danger); font-size: 0.8125rem; }
.field-error .icon { margin-top: 2px; }
.input { width: 100%; min-width: 0; height: var(--control-height); padding: 0 12px; border: 1px solid var(--control-outline); border-radius: 12px; background: var(--card-background); font-size: 1rem; }
select.input { padding-right: 36px; background: var(--card-background) url('select-arrow.svg') no-repeat right 12px center; text-overflow: ellipsis; appearance: none; }
.input:focus { border-color: var(--action); outline: 1px solid var(--action); outline-offset: 0; }
.input[aria-invalid='true'] { border-color: var(--destructive); outline-color: var(--destructive); }
.input::placeholder { color: var(--text-tertiary); }
.input:has(+ .reveal-button) { padding-right: var(--control-height); }
.reveal-button { position: absolute; top: calc(1.22rem + 6px); right: 0; width: var(--control-height); height: var(--control-height); padding: 4px 0 0; border: 0; border-radius: 12px; background: none; color: var(--text-tertiary); cursor: pointer; }
.reveal-button[aria-pressed='true'] { color: var(--action); }
input[type='checkbox'], input[type='radio'] { flex: none; width: 18px; height: 18px; margin: 0; accent-color: var(--action); }
.choice { display: flex; align-items: center; gap: 12px; min-height: var(--control-height); padding: 8px 12px; border: 1px solid var(--outline); border-radius: 12px; cursor: pointer; }
.choice:has(:checked) { border-color: var(--action); background: var(--action-tint); }
.choice .caption { display: block; color: var(--text-secondary); }
.choice > span { min-width: 0; }
.choice-grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(170px, 1fr)); gap: 8px; }
.disclosure > summary { display: flex; align-items: center; gap: 8px; min-height: var(--control-height); color: var(--action); font-size: 0.875rem; font-weight: 600; cursor: pointer; }
.disclosure > summary::-webkit-details-marker, .disclosure[open] > summary { display: none; }
.flush > .disclosure > summary { justify-content: center; border-top: 1px solid var(--outline); }
.toolbar { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.toolbar .input { flex: 1 1 140px; width: auto; max-width: 240px; }
.toolbar .input[type='search'] { flex: 2 1 220px; max-width: 380px; }

.table-scroll { position: relative; overflow-x: auto; }
.table { width: 100%; border-collapse: collapse; }
.table th, .table td { padding: 12px; text-align: left; }
.table tr > :first-child { padding-left: 24px; }
.table tr > :last-child { padding-right: 24px; }
.table thead th { background: var(--screen-background); color: var(--text-secondary); font-size: 0.75rem; white-space: nowrap; }
.table tbody tr { position: relative; border-top: 1px solid var(--outline); }
.table tbody tr:has(.row-link):hover { background: var(--screen-background); }
.table .actions { padding-block: 4px; text-align: right; }
.row-link { color: inherit; font-weight: 600; overflow-wrap: anywhere; }
.row-link::after { position: absolute; inset: 0; content: ''; }
.list { padding: 0; list-style: none; }
.list > li { display: flex; align-items: center; gap: 12px; min-height: 56px; padding: 6px 24px; border-top: 1px solid var(--outline); }
.list .list-body { flex: 1; min-width: 0; }
.pagination { display: flex; align-items: center; justify-content: space-between; gap: 8px; padding: 8px 24px; border-top: 1px solid var(--outline); }
.section { padding-top: 20px; border-top: 1px solid var(--outline); }
.facts { display: grid; gap: 12px; }
.facts dt { color: var(--text-tertiary); font-size: 0.8125rem; }
.facts dd { font-weight: 600; }
.dialog { width: min(420px, 100% - 32px); padding: 24px; border: 0; border-radius: 24px; color: inherit; text-align: left; white-space: normal; }
.dialog::backdrop { background: rgb(15 23 42 / 45%); }
.dialog .row { justify-content: flex-end; }

@media (max-width: 640px) {
  .card { padding: 16px; }
  .card-header, .pagination, .list > li { padding-inline: 16px; }
  .table tr > :first-child { padding-left: 16px; }
  .toolbar .input, .toolbar .input[type='search'] { max-width: none; }
  .table.stacked thead { display: none; }
  .table.stacked tbody tr { display: flex; flex-direction: column; gap: 4px; padding: 12px 16px; }
  .table.stacked tbody tr:first-child { border-top: 0; }
  .table.stacked tbody tr > * { padding: 0; text-align: left; }
}
