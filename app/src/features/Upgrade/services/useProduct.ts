import { useServices } from "@jackdaw/app/src/common/services/context";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

export const useProduct = () => {
  const { billing, network } = useServices().ports;
  const product = useQuery({
    queryKey: ["product"],
    queryFn: () => billing.getProduct(),
  });

  const { refetch } = product;
  useEffect(() => network.onChange(() => void refetch()), [network, refetch]);
  return product;
};
