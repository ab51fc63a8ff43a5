/* The stand-in for Inter is plain sans-serif: looking up the system’s own typeface delays the first paint. */
.view {
  color: var(--ink);
  font:
    15px/21px Inter-Regular,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
.view * {
  box-sizing: border-box;
}
.view :where(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
  list-style: none;
}
.view :where(a) {
  color: inherit;
  text-decoration: none;
}
.view a:active {
  opacity: 0.6;
}
.view :where(h1, h2, b, th, summary, .heading a, .tabs a, .side, .team, .tag, .subject, .side-bar a, .crest) {
  font-family: Inter-SemiBold, sans-serif;
  font-weight: 600;
  font-synthesis: none;
}
.view small {
  display: block;
  color: var(--muted);
  font:
    13px/18px Inter-Regular,
    sans-serif;
}
.view main,
.view section,
.view .stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  align-content: start;
}
.view main {
  max-width: var(--column);
  margin: 0 auto;
  padding: 0 16px 32px;
}
.view header {
  display: flex;
  align-items: center;
  min-height: 52px;
  margin: 0 -12px -12px;
  padding-right: 44px;
  text-align: center;
}
.view header > a {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
}
.view header > div {
  flex: 1;
  min-width: 0;
  padding: 8px 4px;
}
.view header path {
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
}
.view h1 {
  overflow: hidden;
  font-size: 16px;
  line-height: 22px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.view h2,
.view summary {
  font-size: 18px;
  line-height: 24px;
}
.view summary {
  padding: 10px 0;
  cursor: pointer;
}
.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 44px;
  margin-bottom: -12px;
}
.heading a {
  flex: none;
  padding: 12px 0;
  color: var(--accent);
  font-size: 14px;
}
.summary {
  display: grid;
  align-content: center;
  min-height: 44px;
  font-size: 14px;
}
.summary a {
  padding: 3px 0;
  color: var(--accent);
  font-size: 13px;
}
.tabs {
  display: flex;
  overflow-x: auto;
  padding: 4px;
  gap: 8px;
  border-radius: 12px;
  background: var(--sunken);
  scrollbar-width: none;
}
.tabs a {
  flex: 1 0 auto;
  padding: 8px;
  border-radius: 8px;
  color: var(--muted);
  font-size: 14px;
  line-height: 20px;
  text-align: center;
}
.tabs [aria-current] {
  background: var(--raised);
  color: var(--ink);
  box-shadow: var(--shadow);
}
.card {
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
}
.view .empty {
  padding: 32px 16px;
  color: var(--muted);
  text-align: center;
}
.row {
  padding: 10px 16px;
}
.crest {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size);
  height: var(--size);
  border-radius: 50%;
  color: var(--onCharcoal);
  font-size: calc(var(--size) * 0.38);
}
.plate img {
  width: 100%;
  height: 100%;
  min-height: 0;
  object-fit: contain;
}
.plate {
  padding: calc(var(--size) * 0.07);
  border: 1px solid var(--line);
  background: var(--plate);
}
.tag {
  padding: 2px 8px;
  border-radius: 999px;
  background: var(--sunken);
  color: var(--muted);
  font-size: 12px;
  line-height: 16px;
  white-space: nowrap;
}
.tag.live {
  background: var(--live);
  color: var(--onStatus);
}
.tag.warning {
  background: var(--warningSoft);
  color: var(--warning);
}
.banner,
.scoreboard {
  border-radius: 16px;
  background: var(--charcoal);
  color: var(--onCharcoal);
}
.banner {
  display: grid;
  gap: 16px;
  padding: 16px;
}
.identity {
  display: flex;
  align-items: center;
  gap: 16px;
}
.identity > div {
  display: grid;
  gap: 4px;
  color: var(--onCharcoalMuted);
  font-size: 14px;
  line-height: 20px;
}
.identity a {
  min-height: 24px;
}
.banner b,
.middle b {
  color: var(--onCharcoal);
  font:
    700 22px/28px Inter-Bold,
    sans-serif;
}
.view .banner ul {
  display: flex;
  gap: 4px;
  padding-top: 12px;
  border-top: 1px solid var(--charcoalRaised);
}
.banner li {
  flex: 1;
  text-align: center;
}
.banner li b {
  white-space: nowrap;
}
.view .banner small,
.view .scoreboard small {
  color: var(--onCharcoalMuted);
  font-size: 12px;
}
.identity a,
.view .banner .sky {
  color: var(--sky);
}
.scoreboard {
  overflow: hidden;
  border-radius: 24px;
  text-align: center;
}
.scoreboard > div {
  display: flex;
  gap: 4px;
  padding: 16px 8px;
}
.view .scoreboard p {
  padding: 12px 16px;
  background: var(--charcoalRaised);
  font-size: 14px;
}
.scoreboard .holder {
  color: var(--sky);
}
.team,
.middle {
  display: flex;
  flex-direction: column;
  align-items: center;
}
.team {
  flex: 1;
  gap: 9px;
  padding-top: 5px;
  font-size: 14px;
}
.middle b {
  display: flex;
  align-items: center;
  gap: 4px;
  height: 66px;
  white-space: nowrap;
}
.middle .score {
  font-size: 44px;
}
.view .scoreboard .score small {
  font-size: 22px;
}
.table {
  overflow-x: auto;
  padding: 0 6px;
}
.table table {
  width: 100%;
  border-collapse: collapse;
  font-size: 14px;
  line-height: 19px;
}
.table th {
  height: 36px;
  color: var(--muted);
  font-size: 11px;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.table abbr {
  text-decoration: none;
}
.table td {
  height: 48px;
  border-top: 1px solid var(--line);
}
.table :is(th, td) {
  padding: 0 6px;
  text-align: center;
  white-space: nowrap;
}
.table .words {
  min-width: 112px;
  text-align: left;
  white-space: normal;
}
.table th:not(.words) {
  width: clamp(28px, 5vw, 72px);
}
.table td a {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
}
.table .words a {
  justify-content: start;
}
@media (width < 900px) {
  .view .only-wide {
    display: none;
  }
}
@media (width >= 900px) {
  .view .only-narrow {
    display: none;
  }
}
.name {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 4px 0;
  overflow-wrap: break-word;
}
.view :is(.game, section) {
  content-visibility: auto;
  contain-intrinsic-size: auto 120px;
  overflow-clip-margin: 12px;
}
.game {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
}
.when {
  display: grid;
  flex: none;
  align-content: center;
  width: 76px;
  padding-right: 8px;
  border-right: 1px solid var(--line);
}
.when b {
  color: var(--accent);
  font-size: 13px;
}
.sides {
  display: grid;
  flex: 1;
  gap: 8px;
}
.side,
.caption {
  display: flex;
  align-items: center;
  gap: 8px;
}
.side > :nth-child(2),
.caption small {
  flex: 1;
}
.side b {
  font-size: 18px;
}
.side.lost,
.side.lost b {
  color: var(--muted);
  font-family: Inter-Regular, sans-serif;
  font-weight: 400;
}
.view .across {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 400px), 1fr));
}
.side-bar {
  display: none;
}
