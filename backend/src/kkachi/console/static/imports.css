/* The roster import's steps. */

.import-steps {
  display: flex;
  gap: 12px;
  padding: 0;
  list-style: none;
  color: var(--text-tertiary);
  font-weight: 600;
}
.import-steps li {
  display: flex;
  align-items: center;
  gap: 8px;
  white-space: nowrap;
}
.import-steps li:not(:last-child)::after {
  width: 32px;
  margin-left: 4px;
  border-top: 1px solid var(--control-outline);
  content: '';
}
.import-step-number {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--outline);
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.import-steps .completed .import-step-number {
  background: var(--success-tint);
  color: var(--success);
}
.import-steps [aria-current] {
  color: var(--text-primary);
}
.import-steps [aria-current] .import-step-number {
  background: var(--brand);
  color: var(--card-background);
}

.file-picker {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  padding: 32px 16px;
  border: 1px dashed var(--control-outline);
  border-radius: 12px;
  background: var(--screen-background);
  text-align: center;
}
.file-picker > .icon {
  width: 32px;
  height: 32px;
  margin-bottom: 8px;
  color: var(--brand);
}
.file-picker label {
  font-size: 1.125rem;
  font-weight: 700;
}
.file-picker input {
  max-width: 100%;
  margin-top: 16px;
  border-radius: 14px;
  color: var(--text-secondary);
}
.file-picker ::file-selector-button {
  height: var(--control-height);
  margin-right: 12px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  background: var(--action-tint);
  color: var(--action);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.tips {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

.source {
  padding-block: 0;
}
.source summary {
  padding-block: 16px;
  cursor: pointer;
}
.source form {
  max-width: 520px;
  padding-bottom: 24px;
}
.summary-action {
  color: var(--action);
  font-size: 0.875rem;
  font-weight: 600;
}

.import-table {
  table-layout: fixed;
}
.import-table .row-cell {
  width: 112px;
}
.import-table .name-cell {
  width: 18%;
}
.import-table .role-cell {
  width: 36%;
}
.import-table .unused {
  background-color: var(--neutral-tint);
  color: var(--text-secondary);
}
.sample {
  display: inline-block;
  max-width: 100%;
}
.import-section summary {
  cursor: pointer;
}
.import-section summary::after {
  width: 9px;
  height: 9px;
  border: solid var(--text-tertiary);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
  content: '';
}
.import-section[open] summary::after {
  transform: rotate(-135deg);
}
.import-rows {
  max-height: 480px;
  overflow-y: auto;
}
.import-rows thead th {
  position: sticky;
  top: 0;
  z-index: 1;
}

.counts.import-counts {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
}

.change {
  display: block;
  margin-block: 4px;
}
.change del {
  color: var(--text-secondary);
}
.change ins {
  font-weight: 600;
  text-decoration: none;
}
.question legend {
  margin-bottom: 8px;
  padding: 8px 0 0;
}
.question-source {
  display: block;
}

.action-bar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 16px;
  border-color: var(--left-tint);
  background: var(--brand-tint);
}
.action-bar.static {
  position: static;
}

@media (max-width: 1100px) {
  .import-steps li:not(:last-child)::after {
    display: none;
  }
  .import-steps li:not([aria-current]) .import-step-label {
    display: none;
  }
}

@media (max-width: 640px) {
  .import-table .row-cell,
  .import-table .role-cell {
    width: auto;
  }
  .counts.import-counts {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .action-bar {
    position: static;
  }
  .action-bar .button {
    flex: 1 0 auto;
  }
}
