/* The page frame: the sidebar, the content area and the page header. */
.shell {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  min-height: 100vh;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 24px 16px 16px;
  overflow-y: auto;
  background: var(--brand);
  color: var(--card-background);
}
.sidebar :focus-visible {
  outline-color: var(--card-background);
  outline-offset: -2px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-width: 0;
  color: inherit;
  line-height: 1.3;
}
.brand:hover {
  text-decoration: none;
}
.brand span {
  min-width: 0;
}
.brand strong {
  display: block;
  font-size: 1.125rem;
}
.brand small,
.account-name {
  display: block;
  overflow: hidden;
  color: var(--text-on-brand);
  font-size: 0.8125rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
}
.sidebar-link {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: var(--control-height);
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--text-on-brand);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
.sidebar-link:hover,
.sidebar-link[aria-current] {
  background: rgb(255 255 255 / 12%);
  color: var(--card-background);
  text-decoration: none;
}
.sidebar-link[aria-current] .icon {
  color: var(--highlight);
}
.account {
  padding-top: 12px;
  border-top: 1px solid rgb(255 255 255 / 16%);
}
.account-name {
  padding: 4px 12px;
}
.content {
  width: 100%;
  max-width: 1180px;
  padding: 32px 40px 64px;
}
.content.wide {
  max-width: none;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 12px 24px;
  margin-bottom: 8px;
}
.page-header > :first-child {
  flex: 1 1 280px;
  min-width: 0;
}
.page-header p {
  margin-top: 4px;
}
.back-link {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  margin: -12px 0 -4px -4px;
  padding: 12px 0;
  font-size: 0.8125rem;
  font-weight: 600;
}
.standalone {
  max-width: 440px;
  min-height: 100vh;
  margin: 0 auto;
  padding: 32px 16px;
  justify-content: center;
}

@media (max-width: 1100px) {
  .columns,
  .columns.even {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (max-width: 860px) {
  .shell {
    display: block;
  }
  .sidebar {
    position: relative;
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 4px;
    height: auto;
    padding: 8px 0;
  }
  .brand {
    padding-left: 12px;
  }
  .navigation {
    flex-direction: row;
    grid-area: 2 / 1 / 3 / 3;
    padding: 0 12px;
    overflow-x: auto;
    scrollbar-width: none;
  }
  .sidebar-link {
    gap: 8px;
    width: auto;
  }
  .account {
    display: flex;
    padding: 0 8px 0 0;
    border: 0;
    font-size: 0.8125rem;
  }
  .account .sidebar-link {
    padding: 0 8px;
  }
  .account-name,
  .account .icon {
    display: none;
  }
  .content {
    padding: 24px 16px 48px;
  }
}
@media print {
  .shell {
    display: block;
  }
  .sidebar,
  .toolbar,
  .button,
  .pagination {
    display: none !important;
  }
  .content {
    padding: 0;
  }
}
