= Method

#set text(size: 8.5pt)
#show grid.cell.where(x: 0): set text(weight: "semibold")

#grid(
  columns: (72pt, 1fr),
  row-gutter: 9pt,
  [Ratings],
  [Each member privately marked the risks that they consider relevant, then rated the likelihood
    and impact of each from 1 to 5. Only submitted answers count. "Relevant" is the share of
    submissions that marked the risk.],

  [Likelihood],
  [1 Rare (\<10%), 2 Unlikely (10–35%), 3 Possible (35–65%), 4 Likely (65–90%),
    5 Almost certain (>90%).],

  [Impact], [1 Minimal, 2 Minor, 3 Moderate, 4 Major, 5 Severe.],

  [Score],
  [Mean likelihood × mean impact, cut to one decimal place. It is low below 5, medium from 5, high
    from 10 and extreme from 17.],

  [Rank],
  [By score, then relevance. A risk rated by one person has no score while the round is open; once
    the round closes, it ranks after the risks rated by two or more.],

  [Matrix],
  [Each dot shows a risk's rank and sits in its cell, as near to its mean ratings as space allows. A
    crowded cell lists its risks in rank order.],

  [Spread],
  [The standard deviation of the individual scores. Above 5, a risk is flagged for low consensus.],

  [Privacy], [No member's name is shown with their ratings.],
)
