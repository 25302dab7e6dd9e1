.header-actions,
.search-form {
  display: flex;
  gap: 10px;
}

.search-form {
  margin-bottom: 14px;
}

.search-form input {
  min-width: 0;
  text-overflow: ellipsis;
}

.properties,
.column-mapping {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(200px, 1fr));
  gap: 16px 20px;
}

.properties dt {
  color: var(--text-secondary);
  font-size: 13px;
}

.properties dd {
  margin: 0;
  font-weight: 600;
}

.counters {
  grid-template-columns: repeat(2, 1fr);
}

.counters dd {
  font-size: 26px;
  font-weight: 800;
}

@media (min-width: 600px) {
  .counters {
    grid-template-columns: repeat(4, 1fr);
  }
}

.column-mapping .field {
  margin: 0;
}

.column-mapping .hint {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.column-mapping select:not(:has([value="ignored"]:checked)) {
  border-color: var(--accent);
  font-weight: 600;
}

.preview-header {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  margin: 24px 0 10px 4px;
  scroll-margin-top: 80px;
}

.preview-header button {
  flex: none;
}

#import-progress label {
  margin-top: 0;
  font-size: 16px;
}

#import-progress progress {
  width: 100%;
  height: 24px;
}
