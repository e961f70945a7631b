#panel {
  color: #0c1d2b;
  font:
    14px/1.5 Inter-Regular,
    sans-serif;
  accent-color: #045742;

  fieldset {
    display: grid;
    gap: 8px;
    min-width: 0;
    margin: 0 0 12px;
    padding: 14px 16px 16px;
    border: 0;
    border-radius: 16px;
    background: #fff;
  }
  legend {
    float: left;
    padding: 0;
    font:
      16px Inter-Bold,
      sans-serif;
  }
  p {
    display: flex;
    gap: 6px;
    margin: 0;
  }
  a {
    margin-left: 16px;
    color: #045742;
  }
  button,
  select,
  input:not([type]) {
    box-sizing: border-box;
    width: 100%;
    padding: 6px 8px;
    border: 1px solid #b9c3ca;
    border-radius: 8px;
    background: #fff;
    color: inherit;
    font: inherit;
    white-space: nowrap;
  }
  button {
    padding-inline: 4px;
    cursor: pointer;
  }
  button:hover {
    background: #e3f5ed;
  }
  input[type='range'] {
    width: 100%;
    margin: 4px 0 0;
  }
  input[type='checkbox'] {
    margin: 0 8px 0 0;
  }
}
