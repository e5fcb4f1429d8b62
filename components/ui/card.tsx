import { clsx } from "clsx"
import { Children, Fragment, isValidElement } from "react"
import { View, type ViewProps } from "react-native"

export function Card({ className, ...viewProps }: ViewProps) {
  return (
    <View
      className={clsx("rounded-card border border-border bg-surface", className)}
      {...viewProps}
    />
  )
}

export function Divider() {
  return <View className="h-px bg-border" />
}

/** A card whose children are rows with a divider between them. */
export function ListCard({ className, children, ...viewProps }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <Card className={clsx("px-4", className)} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}
