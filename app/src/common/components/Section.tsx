import { Children, Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { Card } from "./Card";
import { SectionTitle } from "./SectionTitle";

interface SectionProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows, with a line between each two. */
export const Section = ({ title, children }: SectionProps) => (
  <View>
    {title !== undefined && <SectionTitle>{title}</SectionTitle>}
    <Card>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  </View>
);
