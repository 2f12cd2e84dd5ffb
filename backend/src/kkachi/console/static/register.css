/* The monthly attendance register. */
.month-picker {
  display: flex;
  align-items: center;
  gap: 8px;
}
.month-picker + .toolbar {
  flex: 0 1 560px;
}
.month-picker h2 {
  min-width: 132px;
  text-align: center;
}
.register-scroll {
  max-height: max(420px, 100vh - 290px);
  overflow: auto;
}
.register {
  width: 100%;
  border-spacing: 0;
  font-size: 0.75rem;
  text-align: center;
}
.register th,
.register td {
  padding: 0;
  border-right: 1px solid var(--neutral-tint);
  border-bottom: 1px solid var(--outline);
}
.register thead th {
  position: sticky;
  top: 0;
  z-index: 1;
  min-width: 44px;
  padding: 8px 2px;
  background: var(--screen-background);
  color: var(--text-secondary);
  line-height: 1.3;
}
.register thead small {
  display: block;
  font-size: inherit;
  font-weight: 400;
}
.register thead .today {
  background: var(--action);
  color: var(--card-background);
}
.register .student-name {
  position: sticky;
  left: 0;
  z-index: 1;
  width: 150px;
  min-width: 104px;
  max-width: 150px;
  padding: 4px 12px;
  border-right-color: var(--outline);
  background: var(--card-background);
  font-size: 0.875rem;
  text-align: left;
}
.register thead .student-name {
  z-index: 2;
  background: var(--screen-background);
  font-size: inherit;
}
.register .student-name a {
  color: inherit;
}
.register .student-name .caption {
  display: block;
  overflow: hidden;
  font-size: 0.75rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.register .day-off {
  background: var(--screen-background);
}
.register .total {
  font-size: 0.875rem;
  font-weight: 600;
}
.register .total.zero {
  color: var(--text-tertiary);
  font-weight: 400;
}
.register .total:not(:has(+ .total)) {
  border-right-color: var(--control-outline);
}
.register thead .total {
  padding-inline: 6px;
  font-size: inherit;
}
.day-cell {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  height: 50px;
  margin: 2px;
  border-radius: 8px;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.6875rem;
  line-height: 1.25;
}
.day-cell .icon {
  width: 15px;
  height: 15px;
  stroke-width: 2.5;
}
.day-cell:hover {
  outline: 2px solid var(--action);
  text-decoration: none;
}

@media (max-width: 640px) {
  .register .student-name {
    max-width: 104px;
  }
}

@media print {
  .register-scroll {
    max-height: none;
    overflow: visible;
  }
  .register thead th,
  .register .student-name {
    position: static;
    min-width: 0;
  }
  .register {
    zoom: 0.7;
  }
  .card.flush:has(.register) {
    overflow: visible;
    page: register;
  }
  .content:has(.register) {
    page: register;
  }
  @page register {
    size: landscape;
  }
}
