/* Tables, lists and their pagination. */
.table-scroll {
  position: relative;
  overflow-x: auto;
}
.table {
  width: 100%;
  border-collapse: collapse;
}
.table th,
.table td {
  padding: 12px;
  text-align: left;
}
.table tr > :first-child {
  padding-left: 24px;
}
.table tr > :last-child {
  padding-right: 24px;
}
.table thead th {
  background: var(--screen-background);
  color: var(--text-secondary);
  font-size: 0.75rem;
  white-space: nowrap;
}
.table tbody tr {
  position: relative;
  border-top: 1px solid var(--outline);
}
.table tbody tr:has(.row-link):hover {
  background: var(--screen-background);
}
.table .actions {
  padding-block: 4px;
  text-align: right;
}
.row-link {
  color: inherit;
  font-weight: 600;
  overflow-wrap: anywhere;
}
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}
.list {
  padding: 0;
  list-style: none;
}
.list > li {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 6px 24px;
  border-top: 1px solid var(--outline);
}
.list .list-body {
  flex: 1;
  min-width: 0;
}
.pagination {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 8px 24px;
  border-top: 1px solid var(--outline);
}

@media (max-width: 640px) {
  .table tr > :first-child {
    padding-left: 16px;
  }
  .table.stacked thead {
    display: none;
  }
  .table.stacked tbody tr {
    display: flex;
    flex-direction: column;
    gap: 4px;
    padding: 12px 16px;
  }
  .table.stacked tbody tr:first-child {
    border-top: 0;
  }
  .table.stacked tbody tr > * {
    padding: 0;
    text-align: left;
  }
  .pagination,
  .list > li {
    padding-inline: 16px;
  }
}
