// The report's tables. Headers repeat on every page, and no row is split between pages.

#import "common.typ": break-long-names, break-long-words, capitalize, caption-text, colors, report

#let draw-table(columns, cells, font-size: 8.5pt, row-padding: 5.5pt) = {
  set text(size: font-size)
  set par(leading: 0.55em)
  set table.cell(breakable: false)
  table(
    columns: columns.map(column => column.width),
    align: columns.map(column => column.align + horizon),
    inset: (x: 4pt, y: row-padding),
    stroke: (_, y) => (bottom: 0.6pt + if y == 0 { colors.heading } else { colors.divider }),
    table.header(..columns.map(column => caption-text(weight: "semibold", column.header))),
    ..cells,
  )
}

#let create-number-column(header, field, width) = (
  header: header,
  width: width,
  align: right,
  draw: risk => text(number-width: "tabular", risk.at(field)),
)

#let draw-band(risk) = if risk.band != none {
  block(width: 38pt, outset: (y: 0.35em), radius: 2.5pt, fill: colors.at(risk.band), {
    text(size: 7pt, weight: "semibold", capitalize(risk.band))
  })
}

#let draw-details(risk) = {
  text(weight: "semibold", break-long-words(risk.title))
  if risk.description != "" { linebreak() + text(size: 8pt, break-long-words(risk.description)) }
  if risk.caption != "" { linebreak() + caption-text(break-long-words(risk.caption)) }
}

#let risk-columns = (
  rank: (header: "Rank", width: 28pt, align: left, draw: risk => strong(risk.rank)),
  title: (header: "Risk", width: 1fr, align: left, draw: risk => break-long-words(risk.title)),
  details: (header: "Risk", width: 1fr, align: left, draw: draw-details),
  band: (header: "Band", width: 48pt, align: center, draw: draw-band),
  score: (
    header: "Score",
    width: 32pt,
    align: right,
    draw: risk => text(number-width: "tabular", weight: "bold", risk.score),
  ),
  likelihood: create-number-column("Likelihood", "likelihood", 47pt),
  impact: create-number-column("Impact", "impact", 35pt),
  previous-score: create-number-column("Previous", "previous_score", 42pt),
  change: create-number-column("Change", "change", 38pt),
  rater-count: create-number-column("Raters", "rater_count", 33pt),
  spread: create-number-column("Spread", "spread", 35pt),
)

#let draw-risk-table(column-names, groups, ..options) = {
  let columns = column-names
    .filter(name => name != "change" or report.changes != none)
    .map(name => risk-columns.at(name))
  let cells = for group in groups {
    if group.heading != none {
      let label = text(size: 8pt, weight: "semibold", fill: colors.heading, group.heading)
      (table.header(level: 2, table.cell(colspan: columns.len(), fill: colors.panel, label)),)
    }
    for risk in group.risks { columns.map(column => (column.draw)(risk)) }
  }
  draw-table(columns, cells, ..options)
}

#let draw-action-table(actions) = draw-table(
  (
    (header: "Action", width: 5fr, align: left),
    (header: "Risk", width: 4fr, align: left),
    (header: "Assignee", width: 96pt, align: left),
    (header: "Due", width: 90pt, align: left),
  ),
  for action in actions {
    (
      break-long-words(action.text),
      caption-text(break-long-words(action.risk_title)),
      break-long-names(action.assignee),
      if action.is_overdue {
        [#action.due_date \ #text(size: 7.5pt, weight: "semibold", fill: colors.alert)[Overdue]]
      } else { action.due_date },
    )
  },
)
