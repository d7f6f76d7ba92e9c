export const CART_PROGRAM = `def add_item(items, item):
    items.append(item)
    return len(items)

cart = ["tea"]
saved = cart
for item in ["jam", "rice"]:
    total = add_item(cart, item)
    print(saved)`;
