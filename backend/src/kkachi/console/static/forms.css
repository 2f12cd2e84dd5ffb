/* Fields, choices and search toolbars. */
.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.field-label {
  padding: 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}
legend.field-label {
  margin-bottom: 6px;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  align-items: start;
  gap: 12px;
}
.field-error {
  display: flex;
  gap: 4px;
  color: var(--danger);
  font-size: 0.8125rem;
}
.field-error .icon {
  margin-top: 2px;
}
.input {
  width: 100%;
  min-width: 0;
  height: var(--control-height);
  padding: 0 12px;
  border: 1px solid var(--control-outline);
  border-radius: 12px;
  background: var(--card-background);
  font-size: 1rem;
}
select.input {
  padding-right: 36px;
  background: var(--card-background) url('select-arrow.svg') no-repeat right 12px center;
  text-overflow: ellipsis;
  appearance: none;
}
.input:focus {
  border-color: var(--action);
  outline: 1px solid var(--action);
  outline-offset: 0;
}
.input[aria-invalid='true'] {
  border-color: var(--destructive);
  outline-color: var(--destructive);
}
.input::placeholder {
  color: var(--text-tertiary);
}
.input:has(+ .reveal-button) {
  padding-right: var(--control-height);
}
.reveal-button {
  position: absolute;
  top: calc(1.22rem + 6px);
  right: 0;
  width: var(--control-height);
  height: var(--control-height);
  padding: 4px 0 0;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--text-tertiary);
  cursor: pointer;
}
.reveal-button[aria-pressed='true'] {
  color: var(--action);
}
input[type='checkbox'],
input[type='radio'] {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--action);
}
.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--action);
  background: var(--action-tint);
}
.choice .caption {
  display: block;
  color: var(--text-secondary);
}
.choice > span {
  min-width: 0;
}
.choice-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(170px, 1fr));
  gap: 8px;
}
.disclosure > summary {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--control-height);
  color: var(--action);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}
.disclosure > summary::-webkit-details-marker,
.disclosure[open] > summary {
  display: none;
}
.flush > .disclosure > summary {
  justify-content: center;
  border-top: 1px solid var(--outline);
}
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.toolbar .input {
  flex: 1 1 140px;
  width: auto;
  max-width: 240px;
}
.toolbar .input[type='search'] {
  flex: 2 1 220px;
  max-width: 380px;
}

@media (max-width: 640px) {
  .toolbar .input,
  .toolbar .input[type='search'] {
    max-width: none;
  }
  .toolbar .button {
    flex-grow: 1;
  }
}
