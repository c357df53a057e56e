#import "common.typ": break-long-words, caption-text, colors, report, secondary-text
#import "tables.typ": draw-action-table, draw-risk-table

#let section-spacing = 22pt

#set document(title: report.title + ": risk report, round " + str(report.round_number))
#set text(
  font: ("Inter", "Noto Sans SC", "Noto Emoji"),
  size: 9.5pt,
  fill: colors.text,
  lang: "en",
  region: "GB",
)
#set page(paper: "a4", margin: (x: 42pt, top: 42pt, bottom: 58pt), footer: grid(
  columns: (1fr, auto),
  column-gutter: 24pt,
  caption-text[
    #break-long-words(report.title) · Round #report.round_number
    #if report.is_interim [· Interim]
  ],
  context caption-text[Page #counter(page).display() of #counter(page).final().first()],
))
#show heading: set text(size: 13pt, fill: colors.heading)
#show heading: set block(above: section-spacing, below: 9pt)

// An introduction stays on the same page as the start of its table.
#let draw-introduction(body) = block(sticky: true, below: 8pt, secondary-text(body))

#include "first_page.typ"
#pagebreak()

#if report.description != "" [
  = About this review
  #break-long-words(report.description)
]

#if report.changes != none [
  = Changes since round #(report.round_number - 1)
  #draw-introduction(report.changes.summary)
  #if report.changes.groups != () {
    let columns = ("rank", "title", "rater-count", "previous-score", "score", "band", "change")
    draw-risk-table(columns, report.changes.groups)
  }
]

= Low-consensus risks
#if report.low_consensus_risks == () {
  secondary-text[No risk is flagged for low consensus.]
} else {
  draw-introduction[People rated these risks very differently, so they are worth discussing.]
  draw-risk-table(
    ("rank", "title", "rater-count", "score", "band", "spread"),
    ((heading: none, risks: report.low_consensus_risks),),
  )
}

= Open actions
#if report.open_actions == () {
  secondary-text[No actions are open as of #report.export_date.]
} else {
  draw-introduction[As of #report.export_date, earliest due date first.]
  draw-action-table(report.open_actions)
}

// Moves the register to the next page unless its first few rows fit on this one.
#let min-register-height = 200pt
#block(height: min-register-height, breakable: false, spacing: section-spacing)
#v(-min-register-height - section-spacing)

= Risk register
#draw-introduction[Every risk in this round, in rank order. Likelihood and impact are team means.]
#draw-risk-table(
  ("rank", "details", "likelihood", "impact", "score", "band", "change"),
  report.register_groups,
  row-padding: 7pt,
)

#block(above: section-spacing, breakable: false, include "method.typ")
