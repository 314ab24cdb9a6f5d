"""The consumable products that both stores sell. Prices are set in the stores."""

CREDITS_BY_PRODUCT_ID = {
    "credits_100": 100,
    "credits_500": 500,
    "credits_2000": 2000,
    "credits_10000": 10_000,
}
