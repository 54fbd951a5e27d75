* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #f2f3f8;
  color: #202537;
  font:
    14px/1.5 system-ui,
    sans-serif;
}
header {
  padding: 14px 24px;
  background: #202537;
  color: #fbfbfb;
}
header a {
  color: inherit;
  font-size: 18px;
  font-weight: 600;
  text-decoration: none;
  margin-right: 12px;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 0 16px;
  max-width: 1400px;
  margin: auto;
  padding: 16px;
}
main > div {
  flex: 3 1 640px;
  min-width: 0;
}
main > aside {
  flex: 1 1 300px;
  min-width: 0;
  overflow-wrap: anywhere;
}
main.narrow {
  display: block;
  max-width: 440px;
  margin-top: 8vh;
  text-align: center;
}
section {
  margin-bottom: 16px;
  padding: 16px 20px;
  border: 1px solid #d5d8e6;
  border-radius: 8px;
  background: white;
}
h1,
h2 {
  margin: 0 0 10px;
}
h2 {
  font-size: 16px;
}
a {
  color: #4c35dd;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 6px 12px 6px 0;
  border-bottom: 1px solid #e6e8f0;
  text-align: left;
}
th,
label,
.muted {
  color: #5a6080;
  font-size: 12px;
  font-weight: 400;
}
code {
  white-space: nowrap;
}
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
  margin: 4px 0;
}
section > form {
  display: inline-flex;
  margin: 8px 16px 0 0;
  vertical-align: bottom;
}
form.stack {
  width: 100%;
  flex-direction: column;
  align-items: stretch;
  margin-top: 20px;
}
form.stack button {
  min-height: 48px;
  font-size: 16px;
}
label {
  display: grid;
}
input,
select,
button {
  height: 34px;
  padding: 0 10px;
  border: 1px solid #8a90ad;
  border-radius: 6px;
  background: white;
  color: #202537;
  font:
    14px system-ui,
    sans-serif;
}
input {
  width: 150px;
}
button {
  border-color: #4c35dd;
  color: #4c35dd;
  cursor: pointer;
}
button.main {
  background: #4c35dd;
  color: white;
}
article {
  padding: 8px 0;
  border-top: 1px solid #e6e8f0;
}
article p {
  margin: 0;
  white-space: pre-line;
}
.scroll {
  overflow-x: auto;
}
[role='status'] {
  margin: 0 0 16px;
  padding: 10px 20px;
  border-radius: 8px;
  background: #fff1d6;
}
