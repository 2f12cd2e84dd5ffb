/* Cards, buttons, pills, banners, empty states and dialogs. */
.card {
  min-width: 0;
  padding: 24px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card-background);
}
.card.flush {
  padding: 0;
  overflow: hidden;
}
.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 16px 24px;
}
.card-header > :first-child {
  flex: 1 1 120px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 16px;
  border: 1px solid var(--control-outline);
  border-radius: 14px;
  background: var(--card-background);
  color: var(--text-primary);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.96);
  text-decoration: none;
}
.button:active {
  transform: scale(0.98);
}
.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}
.button.primary {
  min-width: 88px;
  border-color: transparent;
  background: var(--action);
  color: var(--card-background);
}
.button.tinted {
  border-color: transparent;
  background: var(--action-tint);
  color: var(--action);
}
.button.danger {
  border-color: transparent;
  background: var(--danger-tint);
  color: var(--danger);
}
.button.destructive {
  border-color: transparent;
  background: var(--destructive);
  color: var(--card-background);
}
.button.quiet {
  padding: 0 12px;
  border-color: transparent;
  background: none;
  color: var(--action);
  font-size: 0.875rem;
}
.button.quiet:hover {
  background: var(--action-tint);
}
.button.square {
  width: var(--control-height);
  padding: 0;
}

.tone-success {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}
.tone-warning {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}
.tone-danger {
  --tone: var(--danger);
  --tone-tint: var(--danger-tint);
}
.tone-info {
  --tone: var(--action);
  --tone-tint: var(--action-tint);
}
.tone-brand {
  --tone: var(--brand);
  --tone-tint: var(--left-tint);
}
.tone-neutral {
  --tone: var(--text-secondary);
  --tone-tint: var(--neutral-tint);
}
.pill {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  max-width: 100%;
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
  overflow-wrap: anywhere;
  vertical-align: middle;
}
.banner {
  display: flex;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--tone-tint);
  color: var(--tone);
}
.banner > .icon {
  margin-top: 2px;
}
.banner > div {
  min-width: 0;
}
.banner a {
  color: inherit;
  font-weight: 600;
  text-decoration: underline;
}
.counts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.count {
  flex: 1 1 88px;
  padding: 12px 8px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card-background);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  text-align: center;
}
.count strong {
  display: block;
  color: var(--tone);
  font-size: 1.625rem;
  line-height: 1.3;
}
.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 40px 24px;
  text-align: center;
}
.empty-state > .icon {
  box-sizing: content-box;
  width: 28px;
  height: 28px;
  margin-bottom: 8px;
  padding: 16px;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand);
}
.empty-state p {
  max-width: 420px;
}
.empty-state .row {
  justify-content: center;
  margin-top: 8px;
}

.section {
  padding-top: 20px;
  border-top: 1px solid var(--outline);
}
.facts {
  display: grid;
  gap: 12px;
}
.facts dt {
  color: var(--text-tertiary);
  font-size: 0.8125rem;
}
.facts dd {
  font-weight: 600;
}
.dialog {
  width: min(420px, 100% - 32px);
  padding: 24px;
  border: 0;
  border-radius: 24px;
  color: inherit;
  text-align: left;
  white-space: normal;
}
.dialog::backdrop {
  background: rgb(15 23 42 / 45%);
}
.dialog .row {
  justify-content: flex-end;
}

@media (max-width: 640px) {
  .card {
    padding: 16px;
  }
  .card-header {
    padding-inline: 16px;
  }
}
