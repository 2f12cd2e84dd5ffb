/* Parts of the overview, student and class pages. */
.steps {
  counter-reset: step;
}
.steps > li {
  flex-wrap: wrap;
  gap: 12px 16px;
  padding-block: 16px;
  counter-increment: step;
}
.steps .list-body {
  flex-basis: 200px;
}
.step-number {
  display: grid;
  flex: none;
  place-items: center;
  align-self: flex-start;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone);
  font-weight: 700;
}
.step-number:empty::before {
  content: counter(step);
}
.list-link {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
  min-height: var(--control-height);
  color: inherit;
  overflow-wrap: anywhere;
}
.list-link > .icon {
  color: var(--tone, var(--text-tertiary));
}
.session-time {
  color: var(--brand);
  font-weight: 700;
}
.not-held {
  color: var(--text-tertiary);
  text-decoration: line-through;
}
progress {
  width: 88px;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--outline);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--outline);
}
progress::-webkit-progress-value {
  background: var(--success);
}
progress::-moz-progress-bar {
  background: var(--success);
}

.guardian-row {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr) auto;
  align-items: start;
  gap: 12px;
}
.guardian-row > .choice {
  margin-top: calc(1.22rem + 6px);
}
.guardian-row:not(:has(.choice)) > .field:last-of-type {
  grid-column: span 2;
}
.guardian-row:has(:checked) .input {
  color: var(--text-tertiary);
  text-decoration: line-through;
}
.timetable-fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(116px, 1fr));
  align-items: start;
  gap: 12px;
}
.choice-grid.picker {
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  padding: 16px;
}
/* Wraps as a unit, so that a name stays beside its number. */
.guardian {
  display: inline-block;
}
.sticky-actions {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  border-top: 1px solid var(--outline);
  background: var(--screen-background);
}
.card .sticky-actions {
  background: var(--card-background);
}

@media (max-width: 640px) {
  .guardian-row {
    display: flex;
    flex-direction: column;
    align-items: stretch;
    padding: 12px;
    border-radius: 12px;
    background: var(--screen-background);
  }
  .guardian-row > .choice {
    align-self: end;
    margin-top: 0;
  }
  .steps > li > .row {
    padding-left: 48px;
  }
  .sticky-actions .button {
    min-width: 0;
    padding-inline: 12px;
    font-size: 0.875rem;
  }
  progress {
    display: none;
  }
}
