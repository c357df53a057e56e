// The page that stands alone: title, counts, matrix and top risks.

#import "common.typ": break-long-words, capitalize, caption-text, colors, report, secondary-text
#import "matrix.typ": draw-key, draw-matrix
#import "tables.typ": draw-risk-table

#let min-matrix-height = 280pt

#let draw-count(count, label, color) = block(
  width: 100%,
  inset: (x: 10pt, y: 8pt),
  fill: colors.panel,
  stroke: (top: 2pt + color),
  text(14pt, colors.heading)[*#count*] + h(5pt) + secondary-text(size: 8.5pt, label),
)

#grid(
  columns: (auto, 1fr, auto, auto),
  column-gutter: 6pt,
  align: horizon,
  text(weight: "semibold", fill: colors.accent, report.review_type),
  if report.is_interim {
    box(fill: colors.medium, radius: 2.5pt, inset: (x: 5pt, y: 3.5pt), text(8pt)[*Interim*])
  },
  image("../assets/logo.png", width: 19pt, alt: "Riskdeck logo"),
  text(size: 10.5pt, weight: "bold", fill: colors.heading)[Riskdeck],
)

#let title-size = if report.title.clusters().len() > 40 { 15pt } else { 22pt }
#block(above: 10pt, title(text(title-size, colors.heading, break-long-words(report.title))))
#block(above: 11pt, secondary-text(report.round_summary))
#if report.unpublished_notice != none {
  block(above: 7pt, text(weight: "semibold", report.unpublished_notice))
}

#block(above: 15pt, grid(
  columns: (1.25fr,) + (1fr,) * 4,
  column-gutter: 6pt,
  draw-count(
    report.submission_count,
    if report.submission_count == 1 { "Submission" } else { "Submissions" },
    colors.heading,
  ),
  ..for (band, count) in report.risk_counts_by_band {
    (draw-count(count, capitalize(band), colors.at(band)),)
  },
))

#let draw-key-and-top-risks(..table-options) = {
  block(above: 8pt, width: 100%, align(center, draw-key()))
  heading(report.top_heading)
  if report.top_groups == () {
    secondary-text(report.missing_scores_message)
  } else {
    let columns = ("rank", "title", "score", "band", "change")
    draw-risk-table(columns, report.top_groups, ..table-options)
  }
}

// The matrix takes the height that the rest leaves, so long titles never spill on to page 2.
#block(height: 1fr, above: 14pt, layout(size => {
  let get-remaining-height(body) = size.height - measure(body, width: size.width).height - 8pt
  let body = draw-key-and-top-risks()
  if get-remaining-height(body) < min-matrix-height {
    body = draw-key-and-top-risks(font-size: 7pt, row-padding: 4pt)
  }
  let matrix = draw-matrix((width: size.width, height: get-remaining-height(body)))
  figure(alt: "Risk matrix of likelihood against impact", pdf.artifact(matrix))
  body
}))
