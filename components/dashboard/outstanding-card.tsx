import { useNavigation } from "@react-navigation/native"
import { OutstandingSummary } from "@/components/balances/outstanding-summary"
import { Icon } from "@/components/ui/icon"
import { Touchable } from "@/components/ui/touchable"

export function OutstandingCard() {
  const navigation = useNavigation()
  return (
    <Touchable onPress={() => navigation.navigate("Balances")} className="grow">
      <OutstandingSummary>
        <Icon name="chevron-forward" color="hero-foreground" />
      </OutstandingSummary>
    </Touchable>
  )
}
